import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastType = 'success' | 'error';

const VISIBLE_MILLISECONDS: Record<ToastType, number> = { success: 2500, error: 6000 };

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 124;

export function showToast(message: string, type: ToastType = 'success'): void {
  ToastMessage.show({ type, text1: message, visibilityTime: VISIBLE_MILLISECONDS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="status" style={styles.toast}>
      <Icon
        name={type === 'error' ? 'alert-circle-outline' : 'check-circle'}
        color={colors.background}
      />
      <Text variant="label" color="background" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastBody {...params} />,
  error: params => <ToastBody {...params} />,
};

export function ToastHost() {
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      swipeable={false}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    marginHorizontal: spacing.screen,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
