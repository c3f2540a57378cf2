import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Projects: undefined;
  QuickMeasure: undefined;
  Settings: undefined;
};

/** Editor, Capture, Rooms, Notes and Takeoff require an open project. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Editor: undefined;
  Capture: undefined;
  Tutorial: undefined;
  Rooms: undefined;
  Notes: undefined;
  Takeoff: undefined;
  Help: undefined;
  Privacy: undefined;
  AppInfo: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
