import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  caption?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
}

export function SectionHeader({ title, caption, action }: Props) {
  return (
    <View style={styles.row}>
      <Text variant="subheading" role="heading" style={styles.text}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {caption}
        </Text>
      ) : null}
      {action && <Button {...action} variant="plain" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    paddingHorizontal: 4,
    paddingTop: 4,
  },
  text: { flexShrink: 1 },
  // The negative margin keeps the full touch target without making the row taller.
  action: { minWidth: sizes.touchTarget, paddingHorizontal: 0, marginVertical: -10 },
});
