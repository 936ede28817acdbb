import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow, ChoiceChip } from '../../../components/ChoiceChip';
import { describeFood, FoodSummary } from '../../../components/food/FoodSummary';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { getDaysLeft, getItemGroup } from '../../../domain/items/expiry';
import type { ReviewRow } from '../../../domain/scan/review';
import { formatCount } from '../../../domain/wording';
import { useAction, useAppState } from '../../../store/hooks';
import { updateReviewItem } from '../../../store/scans/corrections';
import { createStylesHook, useColors, useIsNarrow } from '../../../theme/hooks';
import { sizes, spacing } from '../../../theme/metrics';
import { MatchChoice } from './MatchChoice';

interface ReviewItemRowProps {
  scanId: string;
  row: ReviewRow;
  isSelected: boolean;
  onPress(): void;
}

export function ReviewItemRow({ scanId, row, isSelected, onPress }: ReviewItemRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const today = useAppState((state) => state.today);
  const update = useAction(updateReviewItem);
  const { reviewItem, estimate, match, result, offersEstimate } = row;
  const summary = {
    food: result,
    daysLeft: getDaysLeft(result, today),
    group: getItemGroup(result, today),
  };
  const estimatedDays = formatCount(
    getDaysLeft({ estimatedExpiry: estimate.expiry }, today),
    'day',
  );

  return (
    <View style={isSelected && styles.selectedRow}>
      <Touchable
        label={describeFood(summary)}
        accessibilityHint="Opens its name and days left"
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.summary}
      >
        <FoodSummary {...summary} />
        {!isNarrow && <EllipsisVertical size={sizes.icon} color={colors.secondaryText} />}
      </Touchable>
      {match && (
        <View style={[styles.questions, !isNarrow && styles.indentedQuestions]}>
          <MatchChoice
            match={match}
            onChoose={(isSame) =>
              update(scanId, reviewItem.id, { matchChoice: { itemId: match.item.id, isSame } })
            }
          />
          {offersEstimate && (
            <>
              <ThemedText variant="secondary" tone="neutral">
                It may not last until your date.
              </ThemedText>
              <ChipRow>
                <ChoiceChip
                  role="button"
                  label={`Change to ${estimatedDays}`}
                  accessibilityLabel={`Change to ${estimatedDays}: ${result.name}`}
                  onPress={() => update(scanId, reviewItem.id, { editedExpiry: estimate.expiry })}
                />
              </ChipRow>
            </>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  selectedRow: { backgroundColor: colors.tones.primary.container },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  questions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  indentedQuestions: { paddingLeft: sizes.thumbnail + 2 * spacing.md },
}));
