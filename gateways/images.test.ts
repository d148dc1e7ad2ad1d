import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createImagesGateway, pickImages } from './images';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedImages(imageCount: number, size = { width: 800, height: 600 }) {
  const assets = imageCount > 0 ? Array(imageCount).fill({ uri: 'file:///photo.heic' }) : null;
  const saveAsync = jest.fn(async () => ({ uri: 'file:///result.jpg' }));
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

describe('pickImages', () => {
  it('converts a picked image to JPEG', async () => {
    const { saveAsync } = mockPickedImages(1);

    const files = await pickImages(1);

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(files).toMatchObject([{ uri: 'file:///result.jpg', mimeType: 'image/jpeg' }]);
  });

  it.each([
    [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
    [{ width: 2048, height: 1000 }, []],
  ])('limits the longer side of %j to 2,048 px', async (size, expectedCalls) => {
    const { resize } = mockPickedImages(1, size);

    await pickImages(1);

    expect(resize.mock.calls).toEqual(expectedCalls);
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
