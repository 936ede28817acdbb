import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { CookingBar } from '../features/cooking/CookingBar';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <>
          <CookingBar />
          <TabBar
            selectedRouteName={state.routes[state.index]?.name}
            onSelect={(routeName) => navigation.navigate(routeName)}
          />
        </>
      )}
    />
  );
}
