import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePlatform } from '../../contexts/PlatformContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { LEVEL_LABELS } from '../../domain/areas';
import { LEVELS } from '../../domain/records';
import type { Level } from '../../domain/records';
import { useUser } from '../../hooks/useAuth';
import { useScreenSize } from '../../hooks/useScreenSize';
import { radii, spacing } from '../../theme';

export function CheckInPrompt() {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { displayName } = useUser();
  const { isNarrow } = useScreenSize();
  const styles = useStyles();

  function startWithMood(mood: Level) {
    haptics.tap();
    navigation.navigate('CheckIn', { kind: 'quick', mood });
  }

  return (
    <Card variant="panel" style={[styles.card, isNarrow && styles.narrowCard]}>
      <Text variant="subheading" role="heading" style={styles.question}>
        How is your mood today, {displayName}?
      </Text>
      <View style={[styles.faces, isNarrow && styles.narrowFaces]}>
        {LEVELS.map(level => (
          <Touchable key={level} onPress={() => startWithMood(level)} style={styles.face}>
            <MoodFace level={level} size={38} />
            <Text variant="small" color="textSecondary" isCentered>
              {LEVEL_LABELS.mood[level]}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label="Quick check-in"
          isCompact={isNarrow}
          onPress={() => navigation.navigate('CheckIn', { kind: 'quick' })}
          style={styles.button}
        />
        <Button
          label="Full reflection"
          isCompact={isNarrow}
          variant="secondary"
          onPress={() => navigation.navigate('CheckIn', { kind: 'full' })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { padding: 14, gap: 10 },
  narrowCard: { paddingHorizontal: 10 },
  question: { paddingHorizontal: 4 },
  faces: { flexDirection: isLargeText ? 'column' : 'row', gap: 6 },
  narrowFaces: { columnGap: 3 },
  face: {
    flex: isLargeText ? undefined : 1,
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    gap: isLargeText ? spacing.gap : 4,
    paddingVertical: 9,
    paddingHorizontal: isLargeText ? spacing.gap : 0,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.tight },
  button: { flex: isLargeText ? undefined : 1, paddingHorizontal: 6 },
}));
