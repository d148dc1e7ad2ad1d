import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImagesGateway, LocalFile } from '@/types/gateways';

const MAX_DIMENSION_PX = 2048;
const JPEG_QUALITY = 0.85;

export function createImagesGateway(): ImagesGateway {
  let wasCameraRefused = false;

  return {
    async getCameraPermission() {
      const { status, granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      // Android also reports `denied` once an "Only this time" grant has expired.
      return !granted && canAskAgain && !wasCameraRefused ? 'undetermined' : status;
    },

    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      wasCameraRefused = !granted;
      if (!granted) return null;
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
      return assets?.[0] ? convertToJpeg(assets[0]) : null;
    },

    pickImages,
  };
}

export async function pickImages(limit: number): Promise<LocalFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const files: LocalFile[] = [];
  // Older Android pickers ignore `selectionLimit`. Converting serially bounds the memory use.
  for (const asset of assets?.slice(0, limit) ?? []) files.push(await convertToJpeg(asset));
  return files;
}

async function convertToJpeg({ uri }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a width and height of 0, so they are read from the decoded image.
  let image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) > MAX_DIMENSION_PX) {
    context.resize(width >= height ? { width: MAX_DIMENSION_PX } : { height: MAX_DIMENSION_PX });
    const original = image;
    image = await context.renderAsync();
    original.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: result.uri, name: 'image.jpg', mimeType: 'image/jpeg' };
}
