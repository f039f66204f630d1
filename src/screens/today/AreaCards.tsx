import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../contexts/ThemeContext';
import { AREA_IDS } from '../../domain/areas';
import type { LocalDate } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import { MIN_RANGE_DAY_COUNT } from '../../domain/usualRange';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useScreenSize } from '../../hooks/useScreenSize';
import { spacing } from '../../theme';
import { AreaCard } from './AreaCard';

/** Later cards lie below the fold, so their update follows the frame that shows a save. */
const VISIBLE_CARD_COUNT = 3;
const BELOW_FOLD_DELAY_MS = 150;

interface Props {
  checkIns: CheckIn[];
  today: LocalDate;
}

export const AreaCards = memo(function AreaCards({ checkIns, today }: Props) {
  const { isLargeText } = useTheme();
  const { isNarrow } = useScreenSize();
  const isSingleColumn = isLargeText || isNarrow;
  const delayedCheckIns = useDebouncedValue(checkIns, BELOW_FOLD_DELAY_MS);
  const isBuildingRanges = checkIns.length < MIN_RANGE_DAY_COUNT;
  return (
    <>
      <SectionHeader
        title="Your areas"
        caption={isBuildingRanges ? `Ranges appear after ${MIN_RANGE_DAY_COUNT} days` : undefined}
      />
      <View style={styles.grid}>
        {AREA_IDS.map((area, index) => (
          <AreaCard
            key={area}
            area={area}
            checkIns={index < VISIBLE_CARD_COUNT ? checkIns : delayedCheckIns}
            today={today}
            isSingleColumn={isSingleColumn}
            style={isSingleColumn || area === 'sleep' ? styles.fullWidth : styles.halfWidth}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
