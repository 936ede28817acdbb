import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { AboutSection } from './AboutSection';
import { AlertSettingsSection } from './AlertSettingsSection';
import { DataSection } from './DataSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenLayout isTab header={<ScreenHeader title="Settings" />}>
      <ProfileSection />
      <AlertSettingsSection />
      <DataSection />
      <AboutSection />
    </ScreenLayout>
  );
}
