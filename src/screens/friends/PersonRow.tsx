import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import type { AreaId } from '../../domain/areas';
import type { PublicProfile } from '../../hooks/useFriends';
import { spacing } from '../../theme';

const AVATAR_TINTS: AreaId[] = ['connection', 'calm', 'focus', 'mood', 'sleep', 'positiveMoments'];

interface Props extends PropsWithChildren {
  person: PublicProfile;
  status?: string;
}

/** An avatar, the name with its tag and a status line; `children` are the trailing controls. */
export function PersonRow({ person, status, children }: Props) {
  const { isLargeText } = useTheme();
  const tint = AVATAR_TINTS[parseInt(person.tag, 16) % AVATAR_TINTS.length];
  return (
    <View style={styles.row}>
      {!isLargeText && <Avatar displayName={person.displayName} tint={tint} />}
      <View accessible style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="subheading" style={styles.name}>
            {person.displayName}
          </Text>
          <Text variant="small" color="textSecondary">
            #{person.tag}
          </Text>
        </View>
        {status ? (
          <Text variant="caption" color="textSecondary">
            {status}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  texts: { flex: 1, gap: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  name: { flexShrink: 1 },
});
