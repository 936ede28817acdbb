export { UnknownLinkRedirect as default } from '../src/root/UnknownLinkRedirect';
