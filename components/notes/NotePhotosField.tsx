import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/config/theme';
import type { Note } from '@/domain/plan/schema';
import type { PhotoSources } from '@/hooks/notes/usePhotoSources';
import { NotePhoto } from './NotePhoto';
import { PhotoCameraOverlay } from './PhotoCameraOverlay';
import { PhotoOverlay } from './PhotoOverlay';

interface NotePhotosFieldProps {
  note: Note;
  sources: PhotoSources;
  onRemove: (photoFileName: string) => void;
}

export function NotePhotosField({ note, sources, onRemove }: NotePhotosFieldProps): ReactElement {
  const [viewedFileName, setViewedFileName] = useState<string | null>(null);

  function removePhoto(photoFileName: string): void {
    setViewedFileName(null);
    onRemove(photoFileName);
  }

  return (
    <Section title="Photos">
      {note.photoFileNames.length > 0 && (
        <View style={styles.row}>
          {note.photoFileNames.map((photoFileName, photoIndex) => (
            <Touchable
              key={photoFileName}
              aria-label={`View photo ${photoIndex + 1}`}
              onPress={() => setViewedFileName(photoFileName)}
            >
              <NotePhoto
                projectId={note.projectId}
                photoFileName={photoFileName}
                style={styles.thumbnail}
              />
            </Touchable>
          ))}
        </View>
      )}
      <View style={styles.row}>
        <Button
          label="Camera"
          icon="camera-outline"
          variant="tinted"
          isCompact
          isDisabled={sources.isBusy}
          onPress={sources.openCamera}
          style={styles.source}
        />
        <Button
          label="Library"
          icon="images-outline"
          variant="tinted"
          isCompact
          isBusy={sources.isBusy}
          onPress={sources.pickPhotos}
          style={styles.source}
        />
      </View>
      {sources.isCameraOpen && <PhotoCameraOverlay sources={sources} />}
      {viewedFileName !== null && (
        <PhotoOverlay
          label="Photo"
          onClose={() => setViewedFileName(null)}
          headerAction={
            <IconButton
              label="Remove photo"
              icon="trash-outline"
              variant="floating"
              onPress={() => removePhoto(viewedFileName)}
            />
          }
        >
          <NotePhoto
            projectId={note.projectId}
            photoFileName={viewedFileName}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </PhotoOverlay>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.control },
  source: { flexGrow: 1 },
});
