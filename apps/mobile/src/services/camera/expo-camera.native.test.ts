import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createElement, createRef } from 'react';
import { createExpoCamera } from './expo-camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(({ ref }) => {
    ref.current = { takePictureAsync: async () => ({ uri: 'file:///cache/Camera/a.jpg' }) };
    return null;
  }),
}));

function renderPreview() {
  const props = { ref: createRef(), isTorchOn: true, onReady: jest.fn(), onError: jest.fn() };
  render(createElement(createExpoCamera().Preview, props));
  return props;
}

it('returns the URI of the picture', async () => {
  const { ref } = renderPreview();

  expect(await ref.current.takePhoto()).toBe('file:///cache/Camera/a.jpg');
});

it('connects the torch and the events to the back camera', () => {
  const { onReady, onError } = renderPreview();

  expect(jest.mocked(CameraView).mock.lastCall[0]).toMatchObject({
    facing: 'back',
    enableTorch: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission response %j as %s', async (response, expectedStatus) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response);

  expect(await createExpoCamera().requestPermission()).toBe(expectedStatus);
});
