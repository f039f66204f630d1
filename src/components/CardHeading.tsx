import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function CardHeading({ icon, title, subtitle }: Props) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} size={44} />
      <View style={styles.titles}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1 },
});
