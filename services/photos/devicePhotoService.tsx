import { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { importPhotoFiles } from './importPhotoFiles';
import type { PhotoCameraViewProps, PhotoService } from './PhotoService';

/** The system picker runs outside the app, so it needs no permission. */
async function pickPhotos(): Promise<Uint8Array[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  if (result.canceled) return [];
  return importPhotoFiles(result.assets.map((asset) => asset.uri));
}

function DevicePhotoCameraView({ ref, onReady, style }: PhotoCameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto(): Promise<Uint8Array> {
      if (cameraRef.current === null) throw new Error('takePhoto was called after unmount');
      const { uri } = await cameraRef.current.takePictureAsync();
      const [photo] = await importPhotoFiles([uri]);
      return photo;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      style={style}
    />
  );
}

export const devicePhotoService: PhotoService = {
  pickPhotos,
  PhotoCameraView: DevicePhotoCameraView,
};
