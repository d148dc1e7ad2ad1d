import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/providers/services-provider';
import { createUploadOptions } from '@/services/file-transfer';
import type { LocalFile } from '@/types/gateways';
import { uploadImage, type UploadImageResponse } from '@/types/generated';

import { useToast } from './use-toast';

const UPLOAD_MUTATION_KEY = ['imageUpload'];

/** Picks images and uploads them in order. `onUploaded` runs after each one. */
export function useImageUpload(onUploaded: (image: UploadImageResponse) => void) {
  const { apiClient, gateways } = useServices();
  const { showErrorToast } = useToast();
  const [progress, setProgress] = useState(0);
  // A failed upload leaves its files here, so that a retry does not need a new photo.
  const [remainingFiles, setRemainingFiles] = useState<LocalFile[]>([]);

  const cameraPermissionQuery = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => gateways.images.getCameraPermission(),
    meta: { persist: false },
  });

  const uploadMutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: async (files: LocalFile[]) => {
      for (const [index, file] of files.entries()) {
        const reportProgress = (fraction: number) => setProgress((index + fraction) / files.length);
        reportProgress(0);
        setRemainingFiles(files.slice(index));
        const options = await createUploadOptions(gateways.files, file, reportProgress);
        onUploaded((await uploadImage({ client: apiClient, ...options })).data);
      }
    },
  });

  function uploadFiles(files: LocalFile[]) {
    if (files.length > 0) uploadMutation.mutate(files);
  }

  async function takePhoto() {
    const photo = await gateways.images.takePhoto();
    uploadFiles(photo ? [photo] : []);
    await cameraPermissionQuery.refetch();
  }

  return {
    isCameraAvailable: cameraPermissionQuery.isSuccess && cameraPermissionQuery.data !== 'denied',
    isUploading: uploadMutation.isPending,
    /** From 0 to 1, across all picked files. */
    progress,
    /** The local URI of the file that is being uploaded. */
    previewUri: uploadMutation.isPending ? remainingFiles[0]?.uri : undefined,
    error: uploadMutation.error,
    takePhoto: () => takePhoto().catch(showErrorToast),
    pickImages: (limit: number) =>
      gateways.images.pickImages(limit).then(uploadFiles, showErrorToast),
    retry: () => uploadFiles(remainingFiles),
  };
}

/** A form must not be saved while this is true, because it would miss the image. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
