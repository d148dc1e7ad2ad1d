import { launchImageLibraryAsync } from 'expo-image-picker';

import { localeGateway } from '@/gateways/device-state';
import { filesGateway } from '@/gateways/files';
import { linksGateway } from '@/gateways/links';
import { keyValueStorageGateway } from '@/gateways/storage';
import type { FilesGateway, Gateways, LocalFile, SharedFile } from '@/types/gateways';

import { BrowserDatePicker } from './browser-date-picker';
import type { StandInDevice } from './device';
import { changeSystemSettings } from './device-state';
import { createTokenStorageStandIn } from './storage';

function createObjectUrl({ content, mimeType }: Omit<SharedFile, 'name'>): string {
  return URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
}

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

/** Unlike a phone, returns the picked files unconverted. */
async function pickImages(limit: number): Promise<LocalFile[]> {
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: limit > 1 });
  return (assets ?? [])
    .slice(0, limit)
    .map(({ uri, mimeType = 'image/jpeg' }) => ({ uri, name: 'image', mimeType }));
}

const browserFiles: FilesGateway = {
  pickFile: filesGateway.pickFile,
  async appendToFormData(formData, fieldName, file) {
    const response = await fetch(file.uri);
    formData.append(fieldName, await response.blob(), file.name);
  },
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = createObjectUrl(file);
    link.download = file.name;
    link.click();
  },
  sharePdf: ({ html }) =>
    openTab(createObjectUrl({ content: html, mimeType: 'text/html;charset=utf-8' })),
  clearCache: async () => undefined,
};

/** The stand-ins, with the browser's own storage, pickers, downloads and tabs. */
export function createBrowserGateways(device: StandInDevice): Gateways {
  const { images, links } = device.gateways;
  return {
    ...device.gateways,
    DatePicker: BrowserDatePicker,
    files: browserFiles,
    images: { ...images, pickImages },
    links: {
      ...links,
      openUrl: openTab,
      openInAppBrowser: openTab,
      openSettings: async () =>
        changeSystemSettings(device, {
          contactsPermission: 'granted',
          cameraPermission: 'granted',
          notificationPermission: 'granted',
        }),
      shareText: async (text) => void window.prompt('Share sheet', text),
      composeSms: async (phoneE164, body) => void window.prompt(`Text to ${phoneE164}`, body),
      copyText: linksGateway.copyText,
    },
    locale: localeGateway,
    storage: keyValueStorageGateway,
    tokenStorage: createTokenStorageStandIn(keyValueStorageGateway),
  };
}
