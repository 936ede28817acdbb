import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toPermissionStatus } from '../permission';
import type { Camera, CameraPreviewProps } from './camera';

function ExpoCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('takePictureAsync returned no picture.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, and a wide shelf is photographed with the phone on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createExpoCamera(): Camera {
  return {
    getPermission: async () => toPermissionStatus(await ExpoCamera.getCameraPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await ExpoCamera.requestCameraPermissionsAsync()),
    Preview: ExpoCameraPreview,
  };
}
