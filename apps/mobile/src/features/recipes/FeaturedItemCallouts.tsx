import { formatItemName } from '@crisper/shared';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { findExclusion, listCautions } from '../../domain/recipes/item-concerns';
import { lacksFeaturedItem } from '../../domain/recipes/recipe-set';
import { useAction, useAppState } from '../../store/hooks';
import { resolveItems } from '../../store/items';
import type { RecipeIdeas } from '../../store/recipes/load-ideas';
import { ItemCautionCallout } from './ItemCautionCallout';
import { SAFETY_REASONS } from './recipe-wording';

function InfoLine({ children }: { children: string }): ReactNode {
  return <Callout tone="neutral" icon={Info} message={children} />;
}

/** Says why the item that a link names has no recipes, or what to check before cooking it. */
export function FeaturedItemCallouts({ ideas }: { ideas: RecipeIdeas }): ReactNode {
  const { featuredItemId, linkedItem: item, profile, pick, recipeSet } = ideas;
  const today = useAppState((state) => state.today);
  const resolve = useAction(resolveItems);

  if (featuredItemId === undefined) return null;
  if (item?.status !== 'active') {
    return (
      <InfoLine>{`Your fridge no longer has ${item ? `the ${formatItemName(item.name)}` : 'that item'}, so here are other ideas.`}</InfoLine>
    );
  }

  const name = formatItemName(item.name);
  const exclusion = findExclusion(item, profile, today);
  switch (exclusion) {
    case 'not_food':
      return <InfoLine>{`No recipes for ${name}: that isn't food.`}</InfoLine>;
    case 'off_diet':
      return <InfoLine>{`Your diet rules out the ${name}, so here are other ideas.`}</InfoLine>;
    case 'spoiled':
    case 'expired':
      return (
        <Callout
          tone="use_today"
          title={`No recipes for the ${name}`}
          message={`${SAFETY_REASONS[exclusion]} Here are other ideas.`}
        >
          <ActionButton
            isSmall
            variant="outlined"
            label="Discard"
            accessibilityLabel={`Discard ${item.name}`}
            onPress={() => resolve([item.id], 'discarded')}
          />
        </Callout>
      );
  }

  return (
    <>
      {listCautions(item, profile, today).map((caution) => (
        <ItemCautionCallout key={caution} item={item} caution={caution} />
      ))}
      {recipeSet && lacksFeaturedItem(recipeSet, pick) && (
        <InfoLine>{`Pip found no recipe for the ${name}, so here are other ideas.`}</InfoLine>
      )}
    </>
  );
}
