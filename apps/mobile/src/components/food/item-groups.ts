import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ItemGroup } from '../../domain/items/expiry';

/** The words and icon of each group. Its colours are the tone of the same name. */
export const ITEM_GROUP_LABELS: Record<ItemGroup, { title: string; icon: LucideIcon }> = {
  use_today: { title: 'Use today', icon: CircleAlert },
  use_soon: { title: 'Use soon', icon: Clock },
  fresh: { title: 'Fresh', icon: CircleCheck },
  frozen: { title: 'Frozen', icon: Snowflake },
};

/** The words for an item at 0 days. */
export function getPastEstimateLabel(group: ItemGroup): string {
  return group === 'frozen' ? 'Past best quality' : 'Past estimate';
}
