import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenLayout } from '../../../components/ScreenLayout';
import type { ScanReview } from '../../../domain/scan/review';
import { useAction, type ActionOutcome } from '../../../store/hooks';
import { confirmScan } from '../../../store/scans/confirm-scan';
import { loadScanReview } from '../../../store/scans/load-scan-review';
import { removeScan } from '../../../store/scans/remove-scan';
import type { Query } from '../../../store/app-context';
import { useQuery } from '../../../store/use-query';
import { ReviewEditor } from './ReviewEditor';

function navigateHome(): void {
  router.dismissTo('/');
}

export function ReviewScreen(): ReactNode {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const confirm = useAction(confirmScan);
  const remove = useAction(removeScan);
  const storedReview = useQuery(
    useCallback<Query<ScanReview | null>>(
      (connection, moment) => loadScanReview(connection, moment, scanId),
      [scanId],
    ),
  );
  // The stored review ends before the screen has slid away, so the screen keeps its last state.
  const [finalReview, setFinalReview] = useState<ScanReview | null>(null);
  const review = finalReview ?? storedReview;

  async function finishReview(
    action: (scanId: string) => Promise<ActionOutcome<void>>,
  ): Promise<void> {
    setFinalReview(review ?? null);
    if ((await action(scanId)).ok) navigateHome();
    else setFinalReview(null);
  }

  if (review === undefined) return <ScreenLayout />;
  if (review === null) {
    return (
      <ScreenLayout>
        <EmptyState
          title="Nothing to review here"
          message="Any scan that is still waiting for you is on Home."
        >
          <ActionButton label="Go to your fridge" onPress={navigateHome} />
        </EmptyState>
      </ScreenLayout>
    );
  }
  return (
    <ReviewEditor
      review={review}
      isFinishing={finalReview !== null}
      onConfirm={() => finishReview(confirm)}
      onRemoveScan={() => finishReview(remove)}
    />
  );
}
