import Ionicons from '@expo/vector-icons/Ionicons';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLAT_ROOMS } from './flat';
import { changeSettings, enterRoom, turnToCorner, type SimulatorStore } from './simulatorStore';

/** Enough frames to outlast the app's aim filter and its double-tap timeout. */
const STEADY_FRAME_COUNT = 10;
/** Clears the app's top bar. */
const MENU_TOP_OFFSET_PT = 96;
const WALK_TOP_OFFSET_PT = 148;

interface SimulatorButtonsProps {
  store: SimulatorStore;
}

/** Part of the camera view, so the app's own controls are always drawn above these. */
export function SimulatorButtons({ store }: SimulatorButtonsProps): ReactElement {
  const insets = useSafeAreaInsets();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const nextRoomIndex = (state.roomIndex + 1) % FLAT_ROOMS.length;
  const aimName =
    state.steadyFrameCount < STEADY_FRAME_COUNT ? 'moving' : (state.target?.name ?? 'free aim');

  return (
    <>
      <Pressable
        role="button"
        aria-label="Simulator"
        style={[styles.button, styles.menu, { top: insets.top + MENU_TOP_OFFSET_PT }]}
        onPress={() => store.dispatch(changeSettings({ isPanelOpen: true }))}
      >
        <Ionicons name="options" size={18} color="#FFFFFF" />
        <View>
          <Text style={styles.location}>{`${FLAT_ROOMS[state.roomIndex].name}, ${aimName}`}</Text>
          <Text style={styles.hint}>Simulator: drag to aim</Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Walk to ${FLAT_ROOMS[nextRoomIndex].name}`}
        style={[styles.button, styles.menu, { top: insets.top + WALK_TOP_OFFSET_PT }]}
        onPress={() => store.dispatch(enterRoom(nextRoomIndex))}
      >
        <Ionicons name="walk" size={18} color="#FFFFFF" />
        <Text style={styles.location}>{`Walk to ${FLAT_ROOMS[nextRoomIndex].name}`}</Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label="Turn to previous corner"
        style={[styles.button, styles.turn, styles.turnLeft]}
        onPress={() => store.dispatch(turnToCorner(-1))}
      >
        <Ionicons name="chevron-back" size={22} color="#FFFFFF" />
      </Pressable>
      <Pressable
        role="button"
        aria-label="Turn to next corner"
        style={[styles.button, styles.turn, styles.turnRight]}
        onPress={() => store.dispatch(turnToCorner(1))}
      >
        <Ionicons name="chevron-forward" size={22} color="#FFFFFF" />
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    minHeight: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#000000A0',
  },
  menu: { left: 16, flexDirection: 'row', gap: 4, paddingLeft: 8, paddingRight: 14 },
  location: { color: '#FFFFFF', fontSize: 11, fontWeight: '600' },
  hint: { color: '#FFFFFF', fontSize: 11 },
  turn: { top: '50%', width: 44, marginTop: -22 },
  turnLeft: { left: 8 },
  turnRight: { right: 8 },
});
