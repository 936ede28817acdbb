import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ChipRow, ChoiceChip } from '../../../components/ChoiceChip';
import { ThemedText } from '../../../components/ThemedText';
import { formatDate, toLocalDate } from '../../../domain/dates';
import { isFrozen } from '../../../domain/items/food-item';
import type { ReviewMatch } from '../../../domain/scan/review';
import { useAppState } from '../../../store/hooks';

const OPTIONS = [
  { label: 'Same one', isSame: true },
  { label: 'New one', isSame: false },
];

function getPrompt({ item, isPastEstimate }: ReviewMatch, timeZone: string): string | undefined {
  if (item.status !== 'active') return `Already ${item.status} since this photo`;
  if (isFrozen(item)) return 'Already frozen since this photo';
  if (!isPastEstimate) return undefined;
  return `Still the one from ${formatDate(toLocalDate(item.firstSeenAt, timeZone), 'd MMM')}?`;
}

interface MatchChoiceProps {
  match: ReviewMatch;
  onChoose(isSame: boolean): void;
}

export function MatchChoice({ match, onChoose }: MatchChoiceProps): ReactNode {
  const timeZone = useAppState((state) => state.timeZone);
  const prompt = getPrompt(match, timeZone);
  return (
    <>
      {prompt !== undefined && (
        <ThemedText variant="secondaryStrong" tone={match.isPastEstimate ? 'use_today' : 'neutral'}>
          {prompt}
        </ThemedText>
      )}
      <ChipRow>
        {OPTIONS.map(({ label, isSame }) => (
          <ChoiceChip
            key={label}
            label={label}
            accessibilityLabel={`${label}: ${match.item.name}`}
            icon={isSame === match.isSame ? Check : undefined}
            isSelected={isSame === match.isSame}
            onPress={() => onChoose(isSame)}
          />
        ))}
      </ChipRow>
    </>
  );
}
