import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { Card } from './Card';
import { Halo } from './Halo';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function IntroPanel({ icon, title, message }: Props) {
  const { colors } = useTheme();
  return (
    <Card variant="panel" style={styles.panel}>
      <Halo size={104} color={colors.accent}>
        <Icon name={icon} size={42} color={colors.accent} />
      </Halo>
      <View style={styles.texts}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: 20 },
  texts: { alignSelf: 'stretch', gap: 4 },
});
