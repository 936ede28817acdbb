import type { ReactNode } from 'react';
import { Sheet } from '../../../components/Sheet';
import type { MarkedPhoto } from './marked-photos';
import { PhotoFrame } from './PhotoFrame';
import type { MarkSelection } from './PhotoMarks';

interface PhotosSheetProps extends MarkSelection {
  photos: MarkedPhoto[];
  onClose(): void;
}

/** Every photo of the scan, uncropped. */
export function PhotosSheet({ photos, onClose, ...selection }: PhotosSheetProps): ReactNode {
  const hasMarks = photos.some(({ marks }) => marks.length > 0);
  return (
    <Sheet
      title={photos.length === 1 ? 'Your photo' : `Your ${photos.length} photos`}
      subtitle={hasMarks ? 'Tap a food to find it in the list' : undefined}
      onClose={onClose}
    >
      {photos.map((photo) => (
        <PhotoFrame key={photo.path} photo={photo} {...selection} />
      ))}
    </Sheet>
  );
}
