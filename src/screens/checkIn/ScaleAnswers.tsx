import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../components/MoodFace';
import { useTheme } from '../../contexts/ThemeContext';
import { getFieldArea, LEVEL_LABELS } from '../../domain/areas';
import type { ScaleField } from '../../domain/areas';
import { LEVELS } from '../../domain/records';
import type { Level } from '../../domain/records';
import { useScreenSize } from '../../hooks/useScreenSize';
import { radii, spacing } from '../../theme';
import { AnswerRow } from './AnswerRow';

const DESCENDING_LEVELS = [...LEVELS].reverse();

function LevelDots({ field, level }: { field: ScaleField; level: Level }) {
  const { areaColors, colors } = useTheme();
  const { color } = areaColors[getFieldArea(field)];
  return (
    <View style={styles.dots}>
      {LEVELS.map(dotLevel => (
        <View
          key={dotLevel}
          style={[styles.dot, { backgroundColor: dotLevel <= level ? color : colors.border }]}
        />
      ))}
    </View>
  );
}

interface Props {
  field: ScaleField;
  value: Level | null;
  /** An edit has buttons below the answers, which leaves a short screen less room. */
  isEditing: boolean;
  onSelect: (level: Level) => void;
}

export function ScaleAnswers({ field, value, isEditing, onSelect }: Props) {
  const { isShort } = useScreenSize();
  const isMood = field === 'mood';
  return (
    <View role="radiogroup" aria-label="Answers" style={styles.list}>
      {DESCENDING_LEVELS.map(level => (
        <AnswerRow
          key={level}
          label={LEVEL_LABELS[field][level]}
          isSelected={level === value}
          isCompact={isEditing && isShort}
          leading={isMood && <MoodFace level={level} size={36} />}
          trailing={!isMood && <LevelDots field={field} level={level} />}
          onPress={() => onSelect(level)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.tight },
  dots: { flexDirection: 'row', gap: 4 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
