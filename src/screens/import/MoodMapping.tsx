import { useState } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../../components/List';
import { HelperText } from '../../components/HelperText';
import { MoodFace } from '../../components/MoodFace';
import { SectionHeader } from '../../components/SectionHeader';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { LEVEL_LABELS } from '../../domain/areas';
import { LEVELS, type Level } from '../../domain/records';
import { formatCount } from '../../domain/text';
import type { MoodLabel } from '../../hooks/useImport';
import { radii, sizes, spacing } from '../../theme';

interface RowProps {
  mood: MoodLabel;
  level: Level | null;
  onChange: (level: Level) => void;
}

function MoodRow({ mood, level, onChange }: RowProps) {
  const styles = useStyles();
  const entryCount = formatCount(mood.entryCount, 'entry', 'entries');
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>{`“${mood.label}”`}</Text>
        <Text variant="caption" color="textSecondary">
          {`${entryCount} · ${level === null ? 'Choose one' : LEVEL_LABELS.mood[level]}`}
        </Text>
      </View>
      <View role="radiogroup" aria-label={mood.label} style={styles.options}>
        {LEVELS.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === level}
            aria-label={LEVEL_LABELS.mood[option]}
            onPress={() => onChange(option)}
            style={[styles.option, option === level && styles.selectedOption]}
          >
            <MoodFace level={option} size={36} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface Props {
  moodLabels: MoodLabel[];
  chosenLevels: ReadonlyMap<string, Level>;
  onChange: (label: string, level: Level) => void;
}

/** Lists custom labels, which need a level. Recognised ones can be revealed and changed. */
export function MoodMapping({ moodLabels, chosenLevels, onChange }: Props) {
  const [showsRecognized, setShowsRecognized] = useState(false);
  const customLabels = moodLabels.filter(mood => mood.defaultLevel === null);
  const recognizedLabels = moodLabels.filter(mood => mood.defaultLevel !== null);
  const visibleLabels = showsRecognized ? [...customLabels, ...recognizedLabels] : customLabels;

  return (
    <>
      <SectionHeader title="Moods" />
      <HelperText isBelowHeader>
        {customLabels.length > 0
          ? 'Choose the closest face for each mood that you named yourself.'
          : 'Every mood in this file was recognised.'}
      </HelperText>
      {visibleLabels.length > 0 && (
        <ListGroup>
          {visibleLabels.map(mood => (
            <MoodRow
              key={mood.label}
              mood={mood}
              level={chosenLevels.get(mood.label) ?? mood.defaultLevel}
              onChange={level => onChange(mood.label, level)}
            />
          ))}
        </ListGroup>
      )}
      {!showsRecognized && recognizedLabels.length > 0 && (
        <Button
          label={`Review ${formatCount(recognizedLabels.length, 'recognised mood')}`}
          variant="plain"
          onPress={() => setShowsRecognized(true)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.tight, paddingVertical: spacing.gap },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
  label: { flexShrink: 1 },
  options: { flexDirection: 'row', gap: 4 },
  option: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.panel },
}));
