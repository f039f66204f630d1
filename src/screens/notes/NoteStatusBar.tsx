import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { LIMITS } from '../../domain/limits';
import { countCodePoints } from '../../domain/text';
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
  const characterCount = countCodePoints(body.trim());
  const isNearLimit = characterCount >= LIMITS.noteBodyLength * COUNT_THRESHOLD;
  const labels = [
    AUTOSAVE_LABELS[autosaveStatus],
    isNearLimit && `${characterCount} of ${LIMITS.noteBodyLength}`,
  ];
  return (
    <View style={styles.bar}>
      <Text
        variant="small"
        color={autosaveStatus === 'failed' ? 'error' : 'textSecondary'}
        maxScale={1.6}
        style={styles.status}
      >
        {labels.filter(Boolean).join(' · ')}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.card,
  },
  status: { flex: 1 },
});
