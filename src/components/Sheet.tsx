import type { PropsWithChildren } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import {
  Directions,
  GestureDetector,
  GestureHandlerRootView,
  useFlingGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsContentHidden } from '../contexts/AppLockContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useAnimatedTarget } from '../hooks/useAnimatedTarget';
import { radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/**
 * A bottom sheet that fills its parent, for a `transparentModal` route. It is as high as its
 * content, up to the top of the screen; content that can be longer brings its own scroll view.
 */
export function Sheet({ title, subtitle, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useAnimatedTarget(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [160, 0] });
  const flingDown = useFlingGesture({ direction: Directions.DOWN, onActivate: () => onClose() });
  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={[styles.backdrop, { opacity: progress }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.root} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 32 }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.gap },
            { opacity: progress, transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={flingDown}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="textSecondary" maxScale={1.3}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

interface ModalSheetProps extends Props {
  isVisible: boolean;
  /** Called when the native modal has been dismissed. Android never calls it. */
  onDismiss?: () => void;
}

/** A `Sheet` that a screen shows over itself, without a route. */
export function ModalSheet({ isVisible, onDismiss, ...sheetProps }: ModalSheetProps) {
  const isContentHidden = useIsContentHidden();
  const isShown = isVisible && !isContentHidden;
  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheetProps.title}
      onRequestClose={sheetProps.onClose}
      onDismiss={onDismiss}
    >
      {isShown && <Sheet {...sheetProps} />}
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // In dark, the sheet and its backdrop are almost the same colour.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1, paddingLeft: 4 },
}));
