// The React Native functions that the app and its libraries call and react-native-web lacks.
import { AccessibilityInfo, TextInput } from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });
