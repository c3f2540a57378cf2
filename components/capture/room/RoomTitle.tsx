import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChoiceLabel } from '@/components/ui/choices';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Icon } from '@/components/ui/Icon';
import { ROOM_KIND_CHOICES } from '@/components/ui/planChoices';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MIN_TOUCH_SIZE_PT, SPACING } from '@/config/theme';
import type { RoomCaptureControls } from '@/hooks/capture/useRoomCapture';
import { useOpenPlan } from '@/hooks/useOpenPlan';

interface RoomTitleProps {
  capture: RoomCaptureControls;
  summary: string;
}

/** Names the room being captured, and opens the choice of its kind. */
export function RoomTitle({ capture, summary }: RoomTitleProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const roomNumber = useOpenPlan().rooms.filter((room) => room.closed).length + 1;
  const kindLabel = getChoiceLabel(ROOM_KIND_CHOICES, capture.kind);
  const title = capture.kind === 'interior' ? `${kindLabel} ${roomNumber}` : kindLabel;

  return (
    <>
      <Touchable
        aria-label={`${title}, ${summary}, change type`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <View style={styles.titleRow}>
          <Typography variant="headline" numberOfLines={1} style={styles.title}>
            {title}
          </Typography>
          <Icon name="chevron-down" sizePt={16} />
        </View>
        <Typography variant="caption" isMeasurement>
          {summary}
        </Typography>
      </Touchable>
      {isSheetOpen && (
        <ChoiceSheet
          title="Type of area"
          choices={ROOM_KIND_CHOICES}
          value={capture.kind}
          onChange={capture.changeKind}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE_PT, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
