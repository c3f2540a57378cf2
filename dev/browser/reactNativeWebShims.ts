// The React Native functions that the app and its libraries call and react-native-web lacks.
import { AccessibilityInfo, TextInput } from 'react-native';

Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });

// Unlike a phone, a browser scrolls an `overflow: hidden` view to reveal a descendant, which
// displaces a sheet inside its container.
const styleElement = document.createElement('style');
styleElement.textContent = '[role=dialog] > div { overflow: clip !important }';
document.head.append(styleElement);
