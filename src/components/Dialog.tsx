import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  /** Stacked top to bottom; put the safe default first. */
  actions: ButtonProps[];
  /** Called by the backdrop and Android's back button. */
  onDismiss: () => void;
}

// A native Modal hosts Paper's dialog parts: Paper's own portal renders beneath iOS modal screens.
export function Dialog({ isVisible, title, message, actions, onDismiss }: Props) {
  const { isMotionReduced } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <ScrollView style={styles.dialog} bounces={false} onAccessibilityEscape={onDismiss}>
          <PaperDialog.Content style={styles.content}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </PaperDialog.Content>
          <PaperDialog.Actions style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} style={styles.action} />
            ))}
          </PaperDialog.Actions>
        </ScrollView>
      </View>
    </Modal>
  );
}

interface ConfirmProps extends Omit<Props, 'actions' | 'onDismiss'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action; cancelling is the prominent choice. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Keep it',
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmProps) {
  return (
    <Dialog
      {...dialogProps}
      onDismiss={onCancel}
      actions={[
        { label: cancelLabel, onPress: onCancel },
        { label: confirmLabel, onPress: onConfirm, variant: 'plainDanger' },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 24,
    backgroundColor: colors.backdrop,
  },
  dialog: { flexGrow: 0, borderRadius: radii.sheet, backgroundColor: colors.card },
  content: { paddingTop: 24, paddingBottom: 20, gap: spacing.tight },
  actions: { flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingBottom: 16 },
  action: { marginRight: 0 },
}));
