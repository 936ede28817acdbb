import type { ItemGroup } from './expiry';

export const GROUP_TITLES: Record<ItemGroup, string> = {
  use_today: 'Use today',
  use_soon: 'Use soon',
  fresh: 'Fresh',
  frozen: 'Frozen',
};

/** The words for an item at 0 days. */
export function getPastEstimateLabel(group: ItemGroup): string {
  return group === 'frozen' ? 'Past best quality' : 'Past estimate';
}
