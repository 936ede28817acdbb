import { useEffect, useImperativeHandle } from 'react';
import type { Camera, CameraPreviewProps } from '../../apps/mobile/src/services/camera/camera';
import { createFakePermission, type FakePermission } from './fake-permission';

export type FakeCamera = Camera & FakePermission;

/** Makes a preview ready at once, and answers each capture with `photoUri`. */
export function useFakeCapture({ ref, onReady }: CameraPreviewProps, photoUri: string): void {
  useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));
  useEffect(() => onReady(), [onReady]);
}

function BlankPreview(props: CameraPreviewProps): null {
  useFakeCapture(props, 'file:///cache/capture.jpg');
  return null;
}

export function createFakeCamera(): FakeCamera {
  return { ...createFakePermission('granted'), Preview: BlankPreview };
}

/** A camera that another app is using. */
export function FailingPreview({ onError }: CameraPreviewProps): null {
  useEffect(() => onError(), [onError]);
  return null;
}
