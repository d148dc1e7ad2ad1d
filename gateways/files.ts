import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FilesGateway } from '@/types/gateways';
import { sanitizeFileName } from '@/utils/file-name';

const A4_SIZE_PT = { width: 595, height: 842 };
// Android takes the margins from the document's `@page` rule and ignores this option.
const IOS_MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };
const EXPORT_DIRECTORY_NAME = 'Exports';
// The others are where the Expo modules write their results.
const CACHE_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

function getExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, sanitizeFileName(name));
}

export const filesGateway: FilesGateway = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets?.[0]) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = assets[0];
    return { uri, name, mimeType };
  },
  appendToFormData(formData, fieldName, { uri, name, mimeType }) {
    // React Native streams the file from this reference, which the DOM types do not declare.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    return Promise.resolve();
  },
  async shareFile({ name, mimeType, content }) {
    const file = getExportFile(name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: IOS_MARGINS_PT });
    const file = getExportFile(name);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
