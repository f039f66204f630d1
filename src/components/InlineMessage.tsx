import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  icon?: IconName;
  color?: ColorName;
}

/** A caption with a leading icon. */
export function InlineMessage({
  message,
  icon = 'information-outline',
  color = 'textSecondary',
}: Props) {
  const { colors, typography, systemFontScale, isLargeText } = useTheme();
  const lineHeight = typography.caption.lineHeight * Math.min(2, systemFontScale);
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} size={isLargeText ? 24 : 18} color={colors[color]} />
      </View>
      <Text variant="caption" color={color} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert">
      <InlineMessage message={message} icon="alert-circle-outline" color="error" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tight, paddingHorizontal: 2 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
