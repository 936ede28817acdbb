import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import type { ItemCaution } from '../../domain/recipes/item-concerns';

interface ItemCautionCalloutProps {
  name: string;
  caution: ItemCaution;
}

export function ItemCautionCallout({ name, caution }: ItemCautionCalloutProps): ReactNode {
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
