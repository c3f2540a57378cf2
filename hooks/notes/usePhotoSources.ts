import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/hooks/useShowToast';
import type { PhotoCamera } from '@/services/photos/PhotoService';
import type { Confirmation } from '@/services/system/SystemService';
import { useAppDispatch } from '@/store/hooks';
import { addPhoto } from '@/store/projectThunks';

const CAMERA_ACCESS_CONFIRMATION: Confirmation = {
  title: 'Camera access is off',
  message: 'Allow camera access in Settings to take photos for your notes.',
  confirmLabel: 'Open Settings',
};

export interface PhotoSources {
  isCameraOpen: boolean;
  isBusy: boolean;
  openCamera: () => Promise<void>;
  closeCamera: () => void;
  takePhoto: (camera: PhotoCamera) => Promise<void>;
  pickPhotos: () => Promise<void>;
}

/** Calls onPhotoAdded for each photo after it has been written to the project's directory. */
export function usePhotoSources(onPhotoAdded: (photoFileName: string) => void): PhotoSources {
  const { photos, cameraPermission, system } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function writePhotos(jpegFiles: Uint8Array[]): Promise<void> {
    for (const jpegBytes of jpegFiles) onPhotoAdded(await dispatch(addPhoto(jpegBytes)));
  }

  async function importPhotos(pendingJpegFiles: Promise<Uint8Array[]>): Promise<void> {
    setIsBusy(true);
    await pendingJpegFiles
      .then(writePhotos)
      .catch(() =>
        showToast("Couldn't add the photo. Check that there is free storage and try again."),
      );
    setIsBusy(false);
  }

  async function openCamera(): Promise<void> {
    if ((await cameraPermission.requestAccess()) === 'granted') setIsCameraOpen(true);
    else if (await system.requestConfirmation(CAMERA_ACCESS_CONFIRMATION))
      await cameraPermission.openSettings();
  }

  async function takePhoto(camera: PhotoCamera): Promise<void> {
    await importPhotos(camera.takePhoto().then((jpegBytes) => [jpegBytes]));
    setIsCameraOpen(false);
  }

  return {
    isCameraOpen,
    isBusy,
    openCamera,
    closeCamera: () => setIsCameraOpen(false),
    takePhoto,
    pickPhotos: () => importPhotos(photos.pickPhotos()),
  };
}
