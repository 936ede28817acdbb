import type { ReactNode } from 'react';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenLayout } from '../../components/ScreenLayout';
import { loadProgress } from '../../store/progress/queries';
import { useQuery } from '../../store/use-query';
import { DiscardTips } from './DiscardTips';
import { FreshScoreCard } from './FreshScoreCard';
import { PersonalityCard } from './PersonalityCard';
import { PersonalityCelebration } from './PersonalityCelebration';
import { StatTiles } from './StatTiles';

export function ProgressScreen(): ReactNode {
  const progress = useQuery(loadProgress);
  return (
    <ScreenLayout isTab header={<ScreenHeader title="Progress" subtitle="Every bite counts" />}>
      {progress && (
        <>
          <FreshScoreCard progress={progress} />
          <StatTiles streakDays={progress.streakDays} scanCount={progress.scanCount} />
          <PersonalityCard personality={progress.personality} scanCount={progress.scanCount} />
          <DiscardTips foods={progress.mostDiscardedFoods} />
          {progress.personality?.isCelebrated === false && (
            <PersonalityCelebration type={progress.personality.type} />
          )}
        </>
      )}
    </ScreenLayout>
  );
}
