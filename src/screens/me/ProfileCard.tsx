import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { useUser } from '../../hooks/useAuth';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getSyncStateCopy } from './syncStateCopy';

function SyncStateMessage() {
  const { state, pendingCount } = useSyncStatus();
  const { icon, title } = getSyncStateCopy(state, pendingCount);
  return <InlineMessage icon={icon} message={title} />;
}

export function ProfileCard() {
  const navigation = useNavigation();
  const { colors, isLargeText } = useTheme();
  const { displayName } = useUser();
  const { isNarrow } = useScreenSize();
  return (
    <Card variant="panel" onPress={() => navigation.navigate('Profile')} style={styles.card}>
      {!isLargeText && <Avatar displayName={displayName} size={isNarrow ? 40 : 56} />}
      <View style={styles.texts}>
        <Text variant="heading">{displayName}</Text>
        <SyncStateMessage />
      </View>
      <Icon name="chevron-right" size={22} color={colors.textTertiary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  texts: { flex: 1, gap: 2 },
});
