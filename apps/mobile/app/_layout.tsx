export { RootLayout as default } from '../src/root/RootLayout';
export { RouteErrorBoundary as ErrorBoundary } from '../src/root/RouteErrorBoundary';
