import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type ToastType = 'success' | 'error';

const VISIBLE_MS: Record<ToastType, number> = { success: 2500, error: 6000 };

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 124;

export function showToast(message: string, type: ToastType = 'success'): void {
  ToastMessage.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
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

/** The library avoids the keyboard only on iOS, and an edge-to-edge Android window never resizes. */
function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}

export function ToastHost() {
  const keyboardHeight = useKeyboardHeight();
  const { isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ToastMessage
      config={toastConfig}
      position="bottom"
      bottomOffset={insets.bottom + keyboardHeight + BOTTOM_OFFSET}
      avoidKeyboard={false}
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
