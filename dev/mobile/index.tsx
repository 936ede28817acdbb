import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { AppRoot } from '../../apps/mobile/src/root/AppRoot';
import { createDevServices } from './dev-services';
import { DevBar } from './panel/DevBar';

const servicesPromise = createDevServices();

function DevApp(): ReactNode {
  const services = use(servicesPromise);
  return (
    <AppRoot services={services}>
      <DevBar services={services} />
    </AppRoot>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
