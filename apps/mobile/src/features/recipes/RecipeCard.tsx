import { formatItemName } from '@crisper/shared';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { DIET_OPTIONS } from '../../components/profile/profile-options';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import type { Recipe } from '../../domain/recipes/recipe';
import { useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { createStylesHook, useColors, useIsStacked } from '../../theme/hooks';
import { radius, sizes, spacing } from '../../theme/metrics';
import { DishPicture } from './DishPicture';
import { COOKBOOK_NAME, formatMinutes, orderDietTags } from './recipe-wording';
import { SaveButton } from './SaveButton';

const MAX_TAG_COUNT = 2;
const MAX_PICTURE_WIDTH = 104;
const PICTURE_SHARE_OF_SCREEN_WIDTH = 0.265;
const MIN_CONTENT_HEIGHT = 120;
const OFF_DIET_LABEL = "Doesn't fit your diet";

interface RecipeCardProps {
  recipe: Recipe;
  /** For a saved recipe that a later change of the Profile rules out. */
  isOffDiet?: boolean;
}

function usePictureWidth(): number {
  return Math.min(MAX_PICTURE_WIDTH, useWindowDimensions().width * PICTURE_SHARE_OF_SCREEN_WIDTH);
}

export function RecipeCard({ recipe, isOffDiet }: RecipeCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useIsStacked();
  const pictureWidth = usePictureWidth();
  const { diets } = useAppState(selectProfile);

  const facts = `${formatMinutes(recipe.minutes)} · serves ${recipe.servings}`;
  const usage = `Uses ${recipe.usedItemNames.map(formatItemName).join(', ') || 'cupboard staples'}`;
  const dietLabels = orderDietTags(isOffDiet ? [] : recipe.dietTags, diets)
    .slice(0, Math.max(MAX_TAG_COUNT, diets.length))
    .map((diet) => DIET_OPTIONS[diet].title);
  const isTemplate = recipe.source === 'template';
  const label = [recipe.title, facts, usage, ...dietLabels]
    .concat(isOffDiet ? OFF_DIET_LABEL : [], isTemplate ? COOKBOOK_NAME : [])
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        label={label}
        onPress={() => router.navigate(`/recipe/${recipe.id}`)}
        style={[styles.content, isStacked && styles.stackedContent]}
      >
        <DishPicture
          recipe={recipe}
          size={pictureWidth * 0.64}
          maxFoodCount={2}
          style={!isStacked && { width: pictureWidth }}
        />
        <View style={[styles.texts, !isStacked && styles.textsBesidePicture]}>
          <ThemedText variant="subheading" style={!isStacked && styles.title}>
            {recipe.title}
          </ThemedText>
          <View style={styles.facts}>
            <Clock size={sizes.smallIcon - 2} color={colors.secondaryText} />
            <ThemedText variant="secondary" tone="neutral">
              {facts}
            </ThemedText>
          </View>
          <ThemedText variant="secondary" tone="neutral" numberOfLines={isStacked ? 4 : 2}>
            {usage}
          </ThemedText>
          <View style={styles.tags}>
            {isOffDiet && <Tag label={OFF_DIET_LABEL} tone="use_today" icon={CircleAlert} />}
            {dietLabels.map((dietLabel) => (
              <Tag key={dietLabel} label={dietLabel} tone="primary" />
            ))}
            {isTemplate && <Tag label={COOKBOOK_NAME} tone="neutral" icon={BookOpen} />}
          </View>
        </View>
      </Touchable>
      <SaveButton recipe={recipe} style={[styles.saveButton, isStacked && styles.insetButton]} />
    </Card>
  );
}

export function RecipeCardSkeleton(): ReactNode {
  const styles = useStyles();
  const pictureWidth = usePictureWidth();
  return (
    <Card aria-hidden style={[styles.card, styles.content]}>
      <View style={[styles.placeholder, { width: pictureWidth }]} />
      <View style={styles.placeholderLines}>
        {(['85%', '50%', '70%'] as const).map((width) => (
          <View key={width} style={[styles.placeholder, { width, height: spacing.lg }]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0 },
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm + 2,
    minHeight: MIN_CONTENT_HEIGHT + spacing.xl,
  },
  stackedContent: { flexDirection: 'column' },
  texts: { gap: 2, paddingVertical: spacing.xs },
  textsBesidePicture: { flex: 1 },
  title: { marginRight: spacing.xxl },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: 'auto',
    paddingTop: spacing.xs,
  },
  saveButton: { position: 'absolute', top: 2, right: 0 },
  insetButton: { top: spacing.md, right: spacing.md },
  placeholder: { borderRadius: radius.control, backgroundColor: colors.insetSurface },
  placeholderLines: { flex: 1, justifyContent: 'center', gap: spacing.md },
}));
