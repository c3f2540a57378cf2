import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppTheme } from '@/contexts/ThemeContext';

/**
 * Returns the defaultValue of an uncontrolled text input, and the function that records its text.
 * iOS resets such an input to defaultValue when its color or font size changes, so defaultValue is
 * replaced with the recorded text at those changes, and at no other time.
 */
export function useDefaultText(initialText: string): [string, (text: string) => void] {
  const { isDark } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState(initialText);
  const [snapshot, setSnapshot] = useState({ isDark, fontScale, text });
  if (snapshot.isDark !== isDark || snapshot.fontScale !== fontScale) {
    setSnapshot({ isDark, fontScale, text });
  }
  return [snapshot.text, setText];
}
