import type { BoundingBox } from '@crisper/shared';
import type { LocalDate } from '../../../domain/dates';
import { getItemGroup, type ItemGroup } from '../../../domain/items/expiry';
import { locateDetection } from '../../../domain/scan/photo-geometry';
import type { ScanReview } from '../../../domain/scan/review';

export interface PhotoMark {
  /** The id of the ReviewItem. */
  id: string;
  name: string;
  group: ItemGroup;
  box: BoundingBox;
}

export interface MarkedPhoto {
  path: string;
  /** In the order of the rows. */
  marks: PhotoMark[];
}

export function listMarkedPhotos({ scan, rows }: ScanReview, today: LocalDate): MarkedPhoto[] {
  return scan.photoPaths.map((path) => ({
    path,
    marks: rows.flatMap(({ reviewItem, result }) => {
      const location = locateDetection(reviewItem.detection, scan.photoPaths);
      if (location?.photoPath !== path) return [];
      const { name } = result;
      return { id: reviewItem.id, name, group: getItemGroup(result, today), box: location.box };
    }),
  }));
}

/** A small box that lies inside a large one must be drawn later, or it could not be tapped. */
export function sortLargestFirst(marks: PhotoMark[]): PhotoMark[] {
  const getArea = ({ box }: PhotoMark): number => box.width * box.height;
  return [...marks].sort((first, second) => getArea(second) - getArea(first));
}
