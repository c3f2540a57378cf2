import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { getPhotoPath } from '@/services/projects/projectPaths';

interface NotePhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  projectId: string;
  photoFileName: string;
}

export function NotePhoto({
  projectId,
  photoFileName,
  ...imageProps
}: NotePhotoProps): ReactElement {
  const { documentStore } = useServices();
  return (
    <Image
      {...imageProps}
      accessibilityLabel="Site photo"
      source={{ uri: documentStore.getUri(getPhotoPath(projectId, photoFileName)) }}
      recyclingKey={photoFileName}
      // A disk cache would retain copies of deleted photos.
      cachePolicy="memory"
    />
  );
}
