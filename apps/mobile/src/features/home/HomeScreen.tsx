import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { loadHomeSummary } from '../../store/home-summary';
import { useAppState } from '../../store/hooks';
import { useQuery } from '../../store/use-query';
import { FridgeOverview } from './FridgeOverview';
import { FridgeLinks } from './FridgeLinks';
import { HomePrompts } from './HomePrompts';
import { ScanButton } from './ScanButton';
import { StreakButton } from './StreakButton';

export function HomeScreen(): ReactNode {
  const hasItems = useAppState((state) => state.activeItems.length > 0);
  const summary = useQuery(loadHomeSummary);
  if (hasItems) return <FridgeOverview summary={summary} />;

  const hasScanned = summary?.lastScanDate !== undefined;
  return (
    <ScreenLayout
      isTab
      header={
        <ScreenHeader title="Your fridge">
          {hasScanned && <StreakButton streakDays={summary.streakDays} />}
        </ScreenHeader>
      }
    >
      <HomePrompts />
      <EmptyState
        title="No items yet — scan your fridge"
        message="One photo is enough. No barcodes and no typing."
        illustrations={['broccoli', 'tomato', 'cheese-wedge', 'glass-of-milk']}
      >
        <ScanButton />
        <FridgeLinks />
      </EmptyState>
    </ScreenLayout>
  );
}
