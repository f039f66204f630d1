import { Animated, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsContentHidden } from '../contexts/AppLockContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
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

function DialogBody({ title, message, actions, onDismiss }: Omit<Props, 'isVisible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedTarget(1, 0);
  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.backdrop, { opacity, paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <ScrollView style={styles.dialog} bounces={false} keyboardShouldPersistTaps="handled">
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
    </Animated.View>
  );
}

/**
 * A native Modal hosts Paper's dialog parts, because Paper's portal renders beneath iOS modal
 * screens. It has no native transition: iOS cannot present a share sheet while one is running.
 */
export function Dialog({ isVisible, ...bodyProps }: Props) {
  const isContentHidden = useIsContentHidden();
  if (!isVisible || isContentHidden) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={bodyProps.title}
      onRequestClose={bodyProps.onDismiss}
    >
      <DialogBody {...bodyProps} />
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
  dialog: {
    flexGrow: 0,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { paddingTop: 24, paddingBottom: 20, gap: spacing.tight },
  actions: { flexDirection: 'column', alignItems: 'stretch', gap: 6, paddingBottom: 16 },
  action: { marginRight: 0 },
}));
