import { getFoodIllustration } from '@crisper/shared';
import type { IllustrationName } from '../../components/illustration-files';

/** A name that the catalog does not know may not be food at all, so it gets no plate. */
export function getEntryIllustration(name: string): IllustrationName {
  const illustration = getFoodIllustration(name);
  return illustration === 'fork-and-knife-with-plate' ? 'shopping-bags' : illustration;
}
