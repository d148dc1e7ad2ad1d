import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createImagesGateway } from './images';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///photo.heic', mimeType: 'image/heic', width: 4032, height: 3024 };
const { pickImages } = createImagesGateway();

function mockPickedImages(imageCount: number, overrides?: Partial<typeof PHOTO>) {
  const assets = imageCount > 0 ? Array(imageCount).fill({ ...PHOTO, ...overrides }) : null;
  const pickedFile = { delete: jest.fn() };
  const downscaledImage = { release: jest.fn() };
  const renderedImage = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///result' })),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => renderedImage, release: jest.fn() };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  jest.mocked(File).mockReturnValue(pickedFile as never);
  jest.mocked(Image.loadAsync).mockResolvedValue(downscaledImage as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { pickedFile, downscaledImage, context, renderedImage };
}

describe('pickImages', () => {
  it.each([
    ['image/heic', 'jpeg'],
    ['image/jpeg', 'jpeg'],
    ['image/png', 'png'],
    ['image/webp', 'png'],
  ])('converts %s to %s', async (mimeType, format) => {
    const { renderedImage } = mockPickedImages(1, { mimeType });

    const files = await pickImages(1);

    expect(renderedImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
    expect(files).toMatchObject([{ uri: 'file:///result', mimeType: `image/${format}` }]);
  });

  it.each([
    { width: 4032, height: 1000 },
    { width: 1000, height: 4032 },
    { width: 0, height: 0 },
    { width: 1000, height: 0 },
  ])('decodes %j to at most 2,048 px', async (size) => {
    const { downscaledImage } = mockPickedImages(1, size);

    await pickImages(1);

    const maxSize = { maxWidth: 2048, maxHeight: 2048 };
    expect(Image.loadAsync).toHaveBeenCalledWith({ uri: PHOTO.uri }, maxSize);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(downscaledImage);
  });

  it('keeps the size of an image of 2,048 px', async () => {
    mockPickedImages(1, { width: 2048, height: 1000 });

    await pickImages(1);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PHOTO.uri);
  });

  it('deletes the picker’s copy', async () => {
    const { pickedFile } = mockPickedImages(1);

    await pickImages(1);

    expect(File).toHaveBeenCalledWith(PHOTO.uri);
    expect(pickedFile.delete).toHaveBeenCalled();
  });

  it('releases the native objects when saving fails', async () => {
    const { downscaledImage, context, renderedImage } = mockPickedImages(1);
    renderedImage.saveAsync.mockRejectedValue(new Error('disk full'));

    await expect(pickImages(1)).rejects.toThrow('disk full');

    for (const { release } of [downscaledImage, context, renderedImage]) {
      expect(release).toHaveBeenCalledTimes(1);
    }
  });

  it('enforces the limit when the picker ignores it', async () => {
    mockPickedImages(5);

    expect(await pickImages(3)).toHaveLength(3);
  });

  it('returns no image when the user cancels', async () => {
    mockPickedImages(0);

    expect(await pickImages(3)).toEqual([]);
  });
});

describe('the camera without permission', () => {
  function mockDeniedCamera({ canAskAgain }: { canAskAgain: boolean }) {
    const response = { status: 'denied', granted: false, canAskAgain } as never;
    jest.mocked(ImagePicker.getCameraPermissionsAsync).mockResolvedValue(response);
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue(response);
  }

  it('does not open', async () => {
    mockDeniedCamera({ canAskAgain: false });

    expect(await createImagesGateway().takePhoto()).toBeNull();
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('maps canAskAgain %s to %s', async (canAskAgain, expected) => {
    mockDeniedCamera({ canAskAgain });

    expect(await createImagesGateway().getCameraPermission()).toBe(expected);
  });

  it('is denied after the user refuses the prompt', async () => {
    mockDeniedCamera({ canAskAgain: true });
    const images = createImagesGateway();

    await images.takePhoto();

    expect(await images.getCameraPermission()).toBe('denied');
  });
});
