import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { PhotoSources } from '@/hooks/notes/usePhotoSources';
import type { PhotoCamera } from '@/services/photos/PhotoService';
import { PhotoOverlay } from './PhotoOverlay';

export function PhotoCameraOverlay({ sources }: { sources: PhotoSources }): ReactElement {
  const { PhotoCameraView } = useServices().photos;
  const cameraRef = useRef<PhotoCamera>(null);
  const [isReady, setIsReady] = useState(false);

  function takePhoto(): void {
    if (cameraRef.current) void sources.takePhoto(cameraRef.current);
  }

  return (
    <PhotoOverlay
      label="Camera"
      onClose={sources.closeCamera}
      action={
        <Button
          label="Take photo"
          icon="camera"
          isDisabled={!isReady}
          isBusy={sources.isBusy}
          onPress={takePhoto}
        />
      }
    >
      <PhotoCameraView
        ref={cameraRef}
        onReady={() => setIsReady(true)}
        style={StyleSheet.absoluteFill}
      />
    </PhotoOverlay>
  );
}
