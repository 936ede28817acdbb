import { formatItemName } from '@crisper/shared';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import type { FoodItem } from '../../domain/items/food-item';
import type { ItemCaution } from '../../domain/recipes/item-concerns';

interface ItemCautionCalloutProps {
  item: FoodItem;
  caution: ItemCaution;
}

export function ItemCautionCallout({ item, caution }: ItemCautionCalloutProps): ReactNode {
  const name = formatItemName(item.name);
  switch (caution) {
    case 'past_estimate':
      return (
        <Callout
          tone="use_soon"
          title={`Check the ${name} first`}
          message="Past estimate. If in doubt about the look or smell, leave it out."
        />
      );
    case 'frozen':
      return <Callout tone="frozen" icon={Snowflake} message={`Thaw the ${name} first.`} />;
    case 'unchecked_content':
      return (
        <Callout
          tone="use_soon"
          message={`We can't tell what's in the ${name}, so check that it fits your diet.`}
        />
      );
  }
}
