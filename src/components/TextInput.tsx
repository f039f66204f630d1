import type { ComponentRef, Ref } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { removeUnstorableCharacters } from '../domain/text';
import { applyOpacity } from '../theme';
import type { TextVariant } from '../theme';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  onChangeText: (text: string) => void;
  variant?: TextVariant;
  ref?: Ref<TextInputHandle>;
}

/** A themed input without a frame. Use `TextField` for a labelled form field. */
export function TextInput({
  variant = 'body',
  onChangeText,
  style,
  ...inputProps
}: TextInputProps) {
  const { colors, typography, isDark } = useTheme();
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      // iOS derives the caret and a translucent highlight from this; Android paints it as given.
      selectionColor={Platform.OS === 'ios' ? colors.accent : applyOpacity(colors.accent, 0.3)}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      onChangeText={text => onChangeText(removeUnstorableCharacters(text))}
      style={[
        font,
        { color: colors.text },
        // On iOS, a line height moves single-line text off centre.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}
