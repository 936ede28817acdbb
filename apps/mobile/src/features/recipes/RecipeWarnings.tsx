import { formatItemName } from '@crisper/shared';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import type { IngredientStock } from '../../domain/recipes/ingredient-stock';
import { findSafetyExclusion, listCautions } from '../../domain/recipes/item-concerns';
import { useAppState } from '../../store/hooks';
import { selectProfile } from '../../store/profile';
import { ItemCautionCallout } from './ItemCautionCallout';
import { SAFETY_REASONS } from './recipe-wording';

interface RecipeWarningsProps {
  violations: string[];
  stock: IngredientStock;
}

/** What the cook must know before starting. */
export function RecipeWarnings({ violations, stock }: RecipeWarningsProps): ReactNode {
  const profile = useAppState(selectProfile);
  const today = useAppState((state) => state.today);
  const stockedItems = [...new Set(stock.inStock.map(({ item }) => item))];
  return (
    <>
      {violations.length > 0 && (
        <Callout
          tone="use_today"
          title="This recipe doesn't fit your diet"
          message={`It has ${violations.map(formatItemName).join(', ')}.`}
        />
      )}
      {stock.unsafeItems.map((item) => {
        const exclusion = findSafetyExclusion(item, today);
        return (
          exclusion && (
            <Callout
              key={item.id}
              tone="use_today"
              title={`Replace the ${formatItemName(item.name)} before you cook`}
              message={SAFETY_REASONS[exclusion]}
            />
          )
        );
      })}
      {stockedItems.flatMap((item) =>
        listCautions(item, profile, today).map((caution) => (
          <ItemCautionCallout key={`${item.id}-${caution}`} item={item} caution={caution} />
        )),
      )}
    </>
  );
}
