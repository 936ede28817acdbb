import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useAnnouncement } from '../../components/announcements';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Pip } from '../../components/Pip';
import { ThemedText } from '../../components/ThemedText';
import type { RecipeSet } from '../../domain/recipes/recipe-set';
import type { ApiFailure } from '../../services/api/api-client';
import { createStylesHook, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { COOKBOOK_NAME } from './recipe-wording';

const FAILURE_TITLES: Record<ApiFailure, string> = {
  offline: 'New ideas need a connection',
  timeout: 'New ideas took too long',
  cancelled: "Couldn't get new ideas",
  malformed: 'The new ideas came back garbled',
  refused: "Couldn't get new ideas for these items",
  rate_limited: 'Too many requests. Wait a minute.',
  busy: 'The recipe service is busy',
  unavailable: "Couldn't get new ideas",
};

const PENDING_MESSAGE = 'Pip is thinking up recipes…';

interface QuickIdeasProps {
  onShowQuickIdeas(): void;
}

function QuickIdeasButton({ onShowQuickIdeas }: QuickIdeasProps): ReactNode {
  return (
    <ActionButton isSmall variant="outlined" label="Show quick ideas" onPress={onShowQuickIdeas} />
  );
}

export function PendingCallout(props: QuickIdeasProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStacked();
  useAnnouncement(PENDING_MESSAGE);
  return (
    <View style={styles.pending}>
      {!isStacked && <Pip size={sizes.touchTarget + spacing.lg} expression="thinking" />}
      <View style={styles.pendingContent}>
        <ThemedText variant="secondaryStrong" tone="primary">
          {PENDING_MESSAGE}
        </ThemedText>
        <QuickIdeasButton {...props} />
      </View>
    </View>
  );
}

interface FailureCalloutProps extends QuickIdeasProps {
  failure: ApiFailure;
  /** The set that shows in place of a new one. */
  recipeSet: RecipeSet | undefined;
  isRegeneration: boolean;
  onRetry(): void;
}

function describeShownSet(recipeSet: RecipeSet | undefined): string {
  if (!recipeSet) return 'Please try again.';
  return recipeSet.isFallback ? `These are from ${COOKBOOK_NAME}.` : 'These are your last ideas.';
}

export function FailureCallout({
  failure,
  recipeSet,
  isRegeneration,
  onRetry,
  onShowQuickIdeas,
}: FailureCalloutProps): ReactNode {
  // Quick ideas would be the very templates that already show.
  const isCookbookShown = recipeSet?.isFallback && !isRegeneration;
  return (
    <Callout
      tone="use_soon"
      icon={failure === 'offline' ? WifiOff : CircleAlert}
      title={FAILURE_TITLES[failure]}
      message={describeShownSet(recipeSet)}
    >
      <ActionButton isSmall variant="outlined" label="Retry" onPress={onRetry} />
      {!isCookbookShown && <QuickIdeasButton onShowQuickIdeas={onShowQuickIdeas} />}
    </Callout>
  );
}

export function TooFewRecipesMessage({
  avoidedIngredients,
}: {
  avoidedIngredients: string[];
}): ReactNode {
  return (
    <EmptyState
      expression="concerned"
      title="Too few recipes fit"
      message={`Your ingredients to avoid are: ${avoidedIngredients.join(', ')}. Remove any word that nearly every recipe has.`}
    >
      <ActionButton label="Open Settings" onPress={() => router.navigate('/settings')} />
    </EmptyState>
  );
}

const useStyles = createStylesHook((colors) => ({
  pending: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tones.primary.container,
  },
  pendingContent: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
}));
