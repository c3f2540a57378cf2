import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { AppInfoScreen } from '@/app/screens/AppInfoScreen';
import { CaptureScreen } from '@/app/screens/CaptureScreen';
import { EditorScreen } from '@/app/screens/EditorScreen';
import { HelpScreen } from '@/app/screens/HelpScreen';
import { NotesScreen } from '@/app/screens/NotesScreen';
import { PrivacyScreen } from '@/app/screens/PrivacyScreen';
import { RoomsScreen } from '@/app/screens/RoomsScreen';
import { TakeoffScreen } from '@/app/screens/TakeoffScreen';
import { TutorialScreen } from '@/app/screens/TutorialScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** The iOS back swipe would conflict with these screens' own horizontal gestures. */
const NO_BACK_SWIPE = { gestureEnabled: false };

const MIN_TABLET_SIDE_PT = 600;

/** Only tablets rotate. Android's manifest cannot express that, so the navigator sets it. */
function getOrientation(): 'default' | 'portrait_up' {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_SIDE_PT ? 'default' : 'portrait_up';
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: getOrientation() }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Editor" component={EditorScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="Capture" component={CaptureScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="Tutorial" component={TutorialScreen} options={NO_BACK_SWIPE} />
      <Stack.Screen name="Rooms" component={RoomsScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="Takeoff" component={TakeoffScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="AppInfo" component={AppInfoScreen} />
    </Stack.Navigator>
  );
}
