import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenLayout isTab header={<ScreenHeader title="Settings" />}>
      <ProfileSection />
    </ScreenLayout>
  );
}
