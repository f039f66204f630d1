import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineError } from './InlineMessage';
import { Text } from './Text';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Masks the text and adds a control that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary" aria-hidden style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          isPassword && styles.frameWithButton,
          error ? styles.invalid : isFocused && styles.focused,
        ]}
      >
        {icon && <Icon name={icon} size={22} color={colors.textTertiary} />}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  field: { gap: 6 },
  caption: { paddingHorizontal: 4 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  frameWithButton: { paddingRight: 6 },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: isLargeText ? 62 : sizes.button - 2,
    paddingHorizontal: 0,
  },
  multiline: { minHeight: 104, paddingTop: 14, paddingBottom: 14 },
}));
