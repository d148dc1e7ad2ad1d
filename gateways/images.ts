import { File } from 'expo-file-system';
import { Image, type ImageRef } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { ImagesGateway, LocalFile } from '@/types/gateways';

const MAX_DIMENSION_PX = 2048;
const JPEG_QUALITY = 0.85;
// Android's JPEG encoder turns transparent areas black. The server turns those of a PNG white.
const MIME_TYPES_WITH_ALPHA = ['image/gif', 'image/png', 'image/webp'];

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
      return assets?.[0] ? convertAsset(assets[0]) : null;
    },

    pickImages,
  };
}

async function pickImages(limit: number): Promise<LocalFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const files: LocalFile[] = [];
  // Older Android pickers ignore `selectionLimit`. Converting serially bounds the memory use.
  for (const asset of assets?.slice(0, limit) ?? []) files.push(await convertAsset(asset));
  return files;
}

async function convertAsset(asset: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const { uri, width, height, mimeType = '' } = asset;
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  // The picker reports 0 for a dimension that the system does not provide.
  const isSizeUnknown = Math.min(width, height) <= 0;
  let downscaledImage: ImageRef | undefined;
  try {
    if (isSizeUnknown || Math.max(width, height) > MAX_DIMENSION_PX) {
      // This downscales while decoding. The manipulator's `resize` first decodes the full image,
      // which takes 800 MB for 200 megapixels.
      const maxSize = { maxWidth: MAX_DIMENSION_PX, maxHeight: MAX_DIMENSION_PX };
      downscaledImage = await Image.loadAsync({ uri }, maxSize);
    }
    return await encodeImage(downscaledImage ?? uri, format);
  } finally {
    downscaledImage?.release();
    // `uri` is the picker's copy in the cache directory, with the photo's location metadata.
    new File(uri).delete();
  }
}

async function encodeImage(source: ImageRef | string, format: SaveFormat): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, name: `image.${format}`, mimeType: `image/${format}` };
}
