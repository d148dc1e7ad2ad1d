import type { FilesGateway, ImagesGateway } from '@/types/gateways';

import { answerPermissionPrompt, type DeviceLog, type DeviceStore } from './device-state';
import { readLocalFile } from './local-files';

export function createImagesStandIn(store: DeviceStore): ImagesGateway {
  return {
    getCameraPermission: async () => store.getState().cameraPermission,
    async takePhoto() {
      answerPermissionPrompt(store, 'cameraPermission');
      const { cameraPermission, pickedImages } = store.getState();
      return cameraPermission === 'granted' ? (pickedImages[0] ?? null) : null;
    },
    pickImages: async (limit) => store.getState().pickedImages.slice(0, limit),
  };
}

export function createFilesStandIn(store: DeviceStore, log: DeviceLog): FilesGateway {
  return {
    pickFile: async () => store.getState().pickedFile,
    appendToFormData: async (formData, fieldName, file) =>
      formData.append(fieldName, readLocalFile(file), file.name),
    shareFile: async (file) => void log.sharedFiles.push(file),
    sharePdf: async (document) => void log.sharedPdfs.push(document),
    clearCache: async () => undefined,
  };
}
