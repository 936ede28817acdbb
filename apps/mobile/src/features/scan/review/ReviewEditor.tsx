import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Callout } from '../../../components/Callout';
import { Footnote } from '../../../components/Footnote';
import { navigateBack } from '../../../components/navigation';
import { RoundButton } from '../../../components/RoundButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { toLocalDate } from '../../../domain/dates';
import type { ScanReview } from '../../../domain/scan/review';
import { formatCount, formatPastDate } from '../../../domain/wording';
import { useAppState } from '../../../store/hooks';
import { useIsStacked } from '../../../theme/hooks';
import { spacing } from '../../../theme/metrics';
import { listMarkedPhotos } from './marked-photos';
import { PhotoPreview } from './PhotoPreview';
import { PhotosSheet } from './PhotosSheet';
import { ReviewItemSheet } from './ReviewItemSheet';
import { ReviewList, type ReviewListHandle } from './ReviewList';

/** On a shorter screen, the photo and the disclaimer scroll with the list. At font scale 1. */
const MIN_HEIGHT_FOR_FIXED_PHOTO = 700;

const DISCLAIMER =
  "These are AI estimates. They don't replace your own judgement about food safety.";

interface ReviewEditorProps {
  review: ScanReview;
  isFinishing: boolean;
  onConfirm(): void;
  onRemoveScan(): void;
}

export function ReviewEditor({
  review,
  isFinishing,
  onConfirm,
  onRemoveScan,
}: ReviewEditorProps): ReactNode {
  const today = useAppState((state) => state.today);
  const timeZone = useAppState((state) => state.timeZone);
  const { height, fontScale } = useWindowDimensions();
  const isStacked = useIsStacked();
  const listRef = useRef<ReviewListHandle>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [openSheet, setOpenSheet] = useState<'add' | 'correct' | 'photos'>();

  const { scan, rows, unseenRows } = review;
  const photos = listMarkedPhotos(review, today);
  const scanDate = toLocalDate(scan.takenAt, timeZone);
  const selectedRow = rows.find(({ reviewItem }) => reviewItem.id === selectedId);
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_FIXED_PHOTO;
  const itemCount = formatCount(rows.length, 'item');
  const title = isStacked ? itemCount : `${itemCount} found`;
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectRow(reviewItemId: string): void {
    setSelectedId(reviewItemId);
    const index = photos.findIndex(({ marks }) => marks.some(({ id }) => id === reviewItemId));
    if (index >= 0) setPhotoIndex(index);
  }

  function correctRow(reviewItemId: string): void {
    selectRow(reviewItemId);
    setOpenSheet('correct');
  }

  function revealRow(reviewItemId: string): void {
    selectRow(reviewItemId);
    closeSheet();
    // A row that was just added is not in `rows` yet, and goes to the top.
    const rowIndex = rows.findIndex(({ reviewItem }) => reviewItem.id === reviewItemId);
    listRef.current?.scrollToRow(Math.max(0, rowIndex));
  }

  const photoPreview = (
    <PhotoPreview
      photos={photos}
      photoIndex={photoIndex}
      selectedId={selectedId}
      onSelect={revealRow}
      onShowPhoto={setPhotoIndex}
      onExpand={() => setOpenSheet('photos')}
    />
  );
  const disclaimer = <Footnote>{DISCLAIMER}</Footnote>;

  return (
    <ScreenLayout
      hasOwnScrolling
      header={
        <>
          <ScreenHeader
            title={rows.length > 0 ? title : 'No items'}
            subtitle={!isStacked && rows.length > 0 ? 'Tap one to correct it' : undefined}
            onBack={navigateBack}
          >
            {!isStacked && (
              <RoundButton label="Add an item" icon={Plus} onPress={() => setOpenSheet('add')} />
            )}
          </ScreenHeader>
          {isTall && photoPreview}
        </>
      }
      footer={
        <>
          {isTall && disclaimer}
          <ActionButton
            label={rows.length > 0 && !isStacked ? `Confirm ${itemCount}` : 'Confirm'}
            icon={Check}
            isBusy={isFinishing}
            isDisabled={rows.length + unseenRows.length === 0}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ReviewList
        ref={listRef}
        review={review}
        selectedId={selectedId}
        onPressRow={correctRow}
        onAdd={() => setOpenSheet('add')}
        header={
          <View>
            {!isTall && <View style={styles.block}>{photoPreview}</View>}
            {!isTall && <View style={styles.block}>{disclaimer}</View>}
            {scanDate < today && (
              <View style={styles.block}>
                <Callout
                  tone="neutral"
                  message={`Photographed ${formatPastDate(scanDate, today)}. The days left allow for that.`}
                />
              </View>
            )}
            {rows.length === 0 && (
              <Callout
                tone="neutral"
                message="You removed every item. Add one, or remove the scan."
              >
                <ActionButton
                  label="Remove scan"
                  variant="outlined"
                  isSmall
                  onPress={onRemoveScan}
                />
              </Callout>
            )}
          </View>
        }
      />
      {openSheet === 'photos' && (
        <PhotosSheet
          photos={photos}
          selectedId={selectedId}
          onSelect={revealRow}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'add' && (
        <ReviewItemSheet
          scanId={scan.id}
          row={undefined}
          onSaved={revealRow}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'correct' && selectedRow && (
        <ReviewItemSheet
          scanId={scan.id}
          row={selectedRow}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ block: { marginBottom: spacing.md } });
