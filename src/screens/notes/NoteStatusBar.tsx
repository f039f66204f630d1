import { Children } from 'react';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { LIMITS } from '../../domain/limits';
import { countCodePoints, formatInteger } from '../../domain/text';
import { sizes, spacing } from '../../theme';
import type { AutosaveStatus } from '../drafts/useAutosavedDraft';

/** The character count appears from this fraction of the limit. */
const COUNT_THRESHOLD = 0.9;

const AUTOSAVE_LABELS: Record<AutosaveStatus, string> = {
  unchanged: '',
  saved: 'Draft saved',
  failed: 'Draft not saved',
};

interface Props extends PropsWithChildren {
  body: string;
  autosaveStatus: AutosaveStatus;
}

/** The draft's state and length, followed by the controls in `children`. */
export function NoteStatusBar({ body, autosaveStatus, children }: Props) {
  const styles = useStyles();
  const characterCount = countCodePoints(body.trim());
  const isNearLimit = characterCount >= LIMITS.noteBodyLength * COUNT_THRESHOLD;
  const labels = [
    AUTOSAVE_LABELS[autosaveStatus],
    isNearLimit && `${formatInteger(characterCount)} of ${formatInteger(LIMITS.noteBodyLength)}`,
  ];
  const isEmpty = !labels.some(Boolean) && Children.toArray(children).length === 0;
  return (
    <View style={[styles.bar, isEmpty && styles.empty]}>
      <Text
        variant="small"
        color={autosaveStatus === 'failed' ? 'error' : 'textSecondary'}
        maxScale={1.6}
        style={styles.status}
      >
        {labels.filter(Boolean).join('\n')}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.card,
    paddingLeft: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  empty: { borderTopColor: colors.card },
  status: { flex: 1, paddingVertical: 4 },
}));
