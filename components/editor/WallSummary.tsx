import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '@/domain/text/joinDetails';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/config/theme';
import type { Room } from '@/domain/plan/schema';
import { formatWallName } from './labels';
import { RoomDiagram } from './RoomDiagram';

interface WallSummaryProps {
  room: Room;
  edgeIndex: number;
  description: string;
}

/** Identifies a wall without the canvas, which a sheet and the keyboard can cover. */
export function WallSummary({ room, edgeIndex, description }: WallSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <RoomDiagram room={room} highlightedEdgeIndex={edgeIndex} sizePt={56} />
      <View style={styles.texts}>
        <Typography variant="label" numberOfLines={1}>
          {joinDetails([formatWallName(edgeIndex), room.name])}
        </Typography>
        <Typography variant="caption">{description}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
