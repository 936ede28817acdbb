import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function UnknownLinkRedirect(): ReactNode {
  return <Redirect href="/" />;
}
