import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { useScreenSize } from '../hooks/useScreenSize';
import { spacing } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Halo } from './Halo';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  /** Null leaves out the artwork. */
  icon: IconName | null;
  /** The artwork's colour; defaults to the accent. */
  color?: string;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Artwork, one sentence and one action, centred in the free space. */
export function EmptyState({ icon, color, title, message, action, children }: Props) {
  const { colors, isLargeText } = useTheme();
  const haloSize = useScreenSize().isShort || isLargeText ? 120 : 176;
  const artworkColor = color ?? colors.accent;
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.artwork}>
          <Halo size={haloSize} color={artworkColor}>
            <Icon name={icon} size={haloSize * 0.38} color={artworkColor} />
          </Halo>
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={!isLargeText && styles.message}>
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: spacing.screen },
  artwork: { alignItems: 'center' },
  texts: { gap: spacing.tight },
  message: { alignSelf: 'center', width: '100%', maxWidth: 296 },
});
