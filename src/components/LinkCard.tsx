import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Truncates a subtitle that previews longer text. */
  subtitleLineCount?: number;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A card that opens another screen. */
export function LinkCard({
  leading,
  title,
  subtitle,
  subtitleLineCount,
  hasChevron = true,
  onPress,
}: Props) {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={styles.card}>
      {leading}
      <View style={styles.texts}>
        <Text variant="subheading">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-right" size={22} color={colors.textTertiary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 13, paddingHorizontal: 14 },
  texts: { flex: 1 },
});
