import { ImageManipulator } from 'expo-image-manipulator';
import { createExpoImageEditor } from './expo-image-editor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/edited.jpg' })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
    crop: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

// Given one side, Android truncates the other and iOS rounds it up, past 1280 px.
it('resizes to both sides in whole pixels', async () => {
  const { context } = mockPhoto(1999, 3001);

  await createExpoImageEditor().preparePhoto('file:///photo.heic');

  expect(context.resize).toHaveBeenCalledWith({ width: 853, height: 1280 });
});

it('encodes even a small photo again, which drops its metadata', async () => {
  const { image } = mockPhoto(640, 480);

  const uri = await createExpoImageEditor().preparePhoto('file:///photo.jpg');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(uri).toBe('file:///cache/edited.jpg');
});

it('keeps the crop of a box in the corner within the photo', async () => {
  const { context } = mockPhoto(1280, 960);
  const box = { x: 0.9, y: 0.9, width: 0.1, height: 0.1 };

  await createExpoImageEditor().cropPhoto('file:///photo.jpg', box);

  expect(context.crop).toHaveBeenCalledWith({
    originX: 1088,
    originY: 768,
    width: 192,
    height: 192,
  });
});

it('releases the native images when saving fails', async () => {
  const { context, image } = mockPhoto(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(createExpoImageEditor().preparePhoto('file:///photo.jpg')).rejects.toThrow('ENOSPC');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
