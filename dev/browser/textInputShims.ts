import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// A browser scrolls to a focused input, which displaces a sheet that is still sliding in.
HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};
