import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { getTint, MIN_TOUCH_SIZE_PT, RADIUS, SPACING } from '@/config/theme';
import { NOTE_CATEGORY_STYLES } from '@/domain/plan/notes/noteLabels';
import type { Note } from '@/domain/plan/schema';
import { joinDetails } from '@/domain/text/joinDetails';
import { formatCount } from '@/domain/units/formatCount';
import { NotePhoto } from './NotePhoto';

interface NoteCardProps {
  note: Note;
  /** The room or the date, whichever the group's title does not give. */
  detail: string;
  onPress: () => void;
  onToggleStatus: () => void;
}

/** The first photo with the note's marker in its corner, or the marker alone. */
function NoteThumbnail({ note }: { note: Note }): ReactElement {
  const { color } = NOTE_CATEGORY_STYLES[note.category];
  const photoFileName = note.photoFileNames.at(0);
  return (
    <View style={[styles.thumbnail, { backgroundColor: getTint(color) }]}>
      {photoFileName && (
        <NotePhoto
          projectId={note.projectId}
          photoFileName={photoFileName}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.marker,
          photoFileName !== undefined && styles.cornerMarker,
          { backgroundColor: color },
        ]}
      >
        <Typography variant="label" color="onFill" allowFontScaling={false}>
          {note.noteNumber}
        </Typography>
      </View>
    </View>
  );
}

export function NoteCard({ note, detail, onPress, onToggleStatus }: NoteCardProps): ReactElement {
  const isDone = note.status === 'done';
  const title = note.text || formatCount(note.photoFileNames.length, 'photo');
  const details = [NOTE_CATEGORY_STYLES[note.category].label, detail, note.assignee].filter(
    Boolean,
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        aria-label={[`Note ${note.noteNumber}`, title, ...details].join(', ')}
        accessibilityHint="Shows the note on the plan"
        isLarge
        onPress={onPress}
        style={styles.content}
      >
        <NoteThumbnail note={note} />
        <View style={styles.texts}>
          <Typography color={isDone ? 'secondaryForeground' : 'foreground'} numberOfLines={3}>
            {title}
          </Typography>
          <Typography variant="caption" numberOfLines={2}>
            {joinDetails(details)}
          </Typography>
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`Note ${note.noteNumber} done`}
        aria-checked={isDone}
        onPress={onToggleStatus}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? 'statusOk' : 'secondaryForeground'}
          sizePt={28}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginTop: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  thumbnail: {
    width: 64,
    height: 64,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: 6,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerMarker: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  texts: { flex: 1 },
  checkbox: { width: MIN_TOUCH_SIZE_PT, alignItems: 'center', justifyContent: 'center' },
});
