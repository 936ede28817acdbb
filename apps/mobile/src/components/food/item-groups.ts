import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ItemGroup } from '../../domain/items/expiry';
import { GROUP_TITLES } from '../../domain/items/group-wording';

/** The words and icon of each group. Its colours are the tone of the same name. */
export const ITEM_GROUP_LABELS: Record<ItemGroup, { title: string; icon: LucideIcon }> = {
  use_today: { title: GROUP_TITLES.use_today, icon: CircleAlert },
  use_soon: { title: GROUP_TITLES.use_soon, icon: Clock },
  fresh: { title: GROUP_TITLES.fresh, icon: CircleCheck },
  frozen: { title: GROUP_TITLES.frozen, icon: Snowflake },
};
