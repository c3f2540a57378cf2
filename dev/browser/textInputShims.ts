import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// A browser scrolls to a focused input, which displaces a sheet that is still sliding in.
const styleElement = document.createElement('style');
styleElement.textContent = '[role=dialog] > div { overflow: clip !important }';
document.head.append(styleElement);
