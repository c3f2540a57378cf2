import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDefaultText } from '@/hooks/useDefaultText';
import { MaxFontScaleContext } from './CompactTextScale';
import { SheetContext } from './SheetContext';
import { Typography } from './Typography';

export type TextFieldHandle = ComponentRef<typeof BottomSheetTextInput>;

export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'style'> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  isLabelHidden?: boolean;
  /** Read on mount only; change the field's key to replace its text. */
  initialText?: string;
  hint?: string;
  error?: string;
  /** Shown inside the border, after the text. */
  accessory?: ReactNode;
}

/** Uncontrolled, because rewriting a text input's value ends keyboard dictation on iOS. */
export function TextField({
  ref,
  label,
  isLabelHidden = false,
  initialText = '',
  hint,
  error,
  accessory,
  autoFocus = false,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [defaultValue, recordText] = useDefaultText(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const maxFontScale = use(MaxFontScaleContext);
  const sheet = use(SheetContext);
  const inputRef = useRef<TextFieldHandle>(null);
  useImperativeHandle(ref, () => inputRef.current ?? undefined);
  useAnnouncement(error);

  // The native autoFocus prop ignores selectTextOnFocus on iOS, and the keyboard can cover a sheet
  // whose input takes focus during the opening animation.
  const shouldFocus = autoFocus && (sheet?.isOpen ?? true);
  useEffect(() => {
    if (shouldFocus && !TextInput.State.currentlyFocusedInput()) inputRef.current?.focus();
  }, [shouldFocus]);

  const Input = (sheet ? BottomSheetTextInput : TextInput) as typeof BottomSheetTextInput;
  const validBorderColor = isFocused ? colors.brand : colors.controlBorder;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="fieldLabel">
          {label}
        </Typography>
      )}
      <View
        style={[
          styles.box,
          {
            borderColor: error ? colors.statusError : validBorderColor,
            backgroundColor: colors.cardBackground,
          },
        ]}
      >
        <Input
          ref={inputRef}
          aria-label={label}
          defaultValue={defaultValue}
          placeholderTextColor={colors.placeholderForeground}
          maxFontSizeMultiplier={maxFontScale}
          {...inputProps}
          onChangeText={(text) => {
            recordText(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.foreground },
          ]}
        />
        {accessory}
      </View>
      {error !== undefined && (
        <Typography role="alert" variant="caption" color="statusError">
          {error}
        </Typography>
      )}
      {error === undefined && hint !== undefined && (
        <Typography aria-live="polite" variant="caption" isMeasurement>
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
