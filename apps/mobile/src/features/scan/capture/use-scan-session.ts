import { MAX_PHOTO_COUNT, type StorageArea } from '@crisper/shared';
import { router, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import type { Scan } from '../../../domain/scan/scan';
import type { AppContext } from '../../../store/app-context';
import { setFlag } from '../../../store/flags';
import { useAction, useAppContext, useAppState } from '../../../store/hooks';
import { cancelRequest } from '../../../store/requests';
import { analyseScan } from '../../../store/scans/analyse-scan';
import { removeScan } from '../../../store/scans/remove-scan';
import type { ScanOutcome } from '../../../store/scans/scan-outcome';
import {
  captureScanPhoto,
  importScanPhotos,
  removeScanPhoto,
  setScanStorageArea,
} from '../../../store/scans/scan-photos';

type Activity = 'idle' | 'adding_photo' | 'analysing';

export interface ScanSession {
  /** Undefined while there is no photo. */
  scan: Scan | undefined;
  storageArea: StorageArea;
  activity: Activity;
  isFull: boolean;
  lastOutcome: ScanOutcome | undefined;
  selectStorageArea(storageArea: StorageArea): void;
  capturePhoto(takePhoto: () => Promise<string>): void;
  importPhotos(): void;
  removePhoto(path: string): void;
  removeAllPhotos(): void;
  startAnalysis(): void;
  cancelAnalysis(): void;
}

async function uploadScan(context: AppContext, scanId: string): Promise<ScanOutcome> {
  const outcome = await analyseScan(context, scanId);
  if (outcome === 'analysed') await setFlag(context, 'upload_notice_seen');
  return outcome;
}

/** The state and the actions of the Scan screen. */
export function useScanSession(): ScanSession {
  const context = useAppContext();
  const navigation = useNavigation();
  const [scanId] = useState(() => context.services.createId());
  const [storageArea, setStorageArea] = useState<StorageArea>('fridge');
  const [activity, setActivity] = useState<Activity>('idle');
  const [lastOutcome, setLastOutcome] = useState<ScanOutcome>();
  // State changes only with the next render, which a second tap can precede.
  const isBusy = useRef(false);
  const scan = useAppState((state) => state.unconfirmedScans.find(({ id }) => id === scanId));
  const actions = {
    capture: useAction(captureScanPhoto),
    import: useAction(importScanPhotos),
    removePhoto: useAction(removeScanPhoto),
    removeScan: useAction(removeScan),
    saveStorageArea: useAction(setScanStorageArea),
    upload: useAction(uploadScan),
  };
  const draft = { id: scanId, storageArea };

  async function runActivity(nextActivity: Activity, work: () => Promise<unknown>): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setActivity(nextActivity);
    await work();
    isBusy.current = false;
    setActivity('idle');
  }

  async function analysePhotos(): Promise<void> {
    const result = await actions.upload(scanId);
    if (!result.ok) return;
    setLastOutcome(result.value);
    if (result.value === 'analysed' && navigation.isFocused()) router.replace(`/review/${scanId}`);
  }

  return {
    scan,
    storageArea,
    activity,
    isFull: scan?.photoCount === MAX_PHOTO_COUNT,
    lastOutcome,
    selectStorageArea(nextArea) {
      setStorageArea(nextArea);
      void actions.saveStorageArea(scanId, nextArea);
    },
    capturePhoto: (takePhoto) =>
      runActivity('adding_photo', () => actions.capture(draft, takePhoto)),
    importPhotos: () => runActivity('adding_photo', () => actions.import(draft)),
    removePhoto: (path) => actions.removePhoto(scanId, path),
    removeAllPhotos: () => actions.removeScan(scanId),
    startAnalysis: () => runActivity('analysing', analysePhotos),
    cancelAnalysis: () => cancelRequest(context, scanId),
  };
}
