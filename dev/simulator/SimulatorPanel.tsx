import type { UnknownAction } from '@reduxjs/toolkit';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { FLAT_ROOMS } from './flat';
import { TRACKING_CONDITIONS, type TrackingCondition } from './simulatedFrame';
import {
  changeSettings,
  DEVICE_CONDITIONS,
  enterRoom,
  type SimulatorStore,
} from './simulatorStore';

const ROOM_NAMES = FLAT_ROOMS.map((room) => room.name);

interface ChoiceGroupProps<Choice> {
  title: string;
  choices: readonly Choice[];
  selectedChoice: Choice;
  onSelect: (choice: Choice) => void;
}

function ChoiceGroup<Choice extends string>(props: ChoiceGroupProps<Choice>): ReactElement {
  const { title, choices, selectedChoice, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={title} style={styles.group}>
      <Text style={styles.groupTitle}>{title}</Text>
      {choices.map((choice) => (
        <Pressable
          key={choice}
          role="radio"
          aria-checked={choice === selectedChoice}
          style={[styles.choice, choice === selectedChoice && styles.selectedChoice]}
          onPress={() => onSelect(choice)}
        >
          <Text style={styles.choiceLabel}>{choice}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** The simulator's settings. It opens from the camera view and closes after each choice. */
export function SimulatorPanel({ store }: { store: SimulatorStore }): ReactElement | null {
  const state = useSyncExternalStore(store.subscribe, store.getState);
  if (!state.isPanelOpen) return null;

  function closePanel(): void {
    store.dispatch(changeSettings({ isPanelOpen: false }));
  }

  function applyChoice(action: UnknownAction): void {
    store.dispatch(action);
    closePanel();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable
        role="button"
        aria-label="Close simulator settings"
        style={StyleSheet.absoluteFill}
        onPress={closePanel}
      />
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Text role="heading" style={styles.title}>
          AR simulator
        </Text>
        <ChoiceGroup
          title="Walk to"
          choices={ROOM_NAMES}
          selectedChoice={ROOM_NAMES[state.roomIndex]}
          onSelect={(roomName) => applyChoice(enterRoom(ROOM_NAMES.indexOf(roomName)))}
        />
        <ChoiceGroup
          title="Tracking"
          choices={Object.keys(TRACKING_CONDITIONS) as TrackingCondition[]}
          selectedChoice={state.trackingCondition}
          onSelect={(trackingCondition) => applyChoice(changeSettings({ trackingCondition }))}
        />
        <ChoiceGroup
          title="Accuracy"
          choices={['Exact', 'Typical noise']}
          selectedChoice={state.isNoisy ? 'Typical noise' : 'Exact'}
          onSelect={(accuracy) => applyChoice(changeSettings({ isNoisy: accuracy !== 'Exact' }))}
        />
        <ChoiceGroup
          title="The next time a camera screen opens"
          choices={DEVICE_CONDITIONS}
          selectedChoice={state.deviceCondition}
          onSelect={(deviceCondition) => applyChoice(changeSettings({ deviceCondition }))}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#00000066' },
  panel: {
    flexGrow: 0,
    width: '92%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: 24,
    backgroundColor: '#1C1C1F',
  },
  content: { padding: 16, gap: 16 },
  title: { color: '#FFFFFF', fontSize: 17, fontWeight: '700' },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  groupTitle: { width: '100%', color: '#AEAEB2', fontSize: 13 },
  choice: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: '#333338',
  },
  selectedChoice: { backgroundColor: '#2563EB' },
  choiceLabel: { color: '#FFFFFF', fontSize: 13, fontWeight: '600' },
});
