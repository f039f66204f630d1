import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { InlineError } from '../../components/InlineMessage';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';

export const CODE_LENGTH = 6;

/** Above `CODE_LENGTH`, because a pasted code can contain spaces. */
const MAX_PASTE_LENGTH = 32;

interface Props {
  code: string;
  error?: string;
  autoFocus?: boolean;
  onChange: (code: string) => void;
  /** Called after `onChange` once all digits are there. */
  onComplete?: () => void;
}

/** The six cells of an authenticator code. It accepts typing, paste and autofill. */
export function CodeInput({ code, error, autoFocus, onChange, onComplete }: Props) {
  const { isDark } = useTheme();
  const styles = useStyles();

  function handleChangeText(text: string): void {
    // Input after a complete code starts a new one, so a refused code needs no deleting.
    const addedText =
      code.length === CODE_LENGTH && text.startsWith(code) ? text.slice(CODE_LENGTH) : text;
    const digits = addedText.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH) onComplete?.();
  }

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" style={styles.label}>
        Code from your authenticator app
      </Text>
      <CodeField
        aria-label="6-digit code"
        accessibilityHint={error}
        value={code}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={autoFocus}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        // The system's paste menu does not appear without a caret.
        caretHidden={false}
        onChangeText={handleChangeText}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, Boolean(error) && styles.invalid, isFocused && styles.focused]}
          >
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
      {error ? <InlineError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.tight },
  label: { paddingHorizontal: 4 },
  cells: { gap: 6 },
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 14,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));
