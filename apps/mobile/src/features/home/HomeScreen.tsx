import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';

export function HomeScreen(): ReactNode {
  return <ScreenLayout isTab header={<ScreenHeader title="Your fridge" />} />;
}
