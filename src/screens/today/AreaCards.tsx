import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../contexts/ThemeContext';
import { AREA_IDS } from '../../domain/areas';
import type { LocalDate } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import { MIN_RANGE_DAY_COUNT } from '../../domain/usualRange';
import { useScreenSize } from '../../hooks/useScreenSize';
import { spacing } from '../../theme';
import { AreaCard } from './AreaCard';

interface Props {
  checkIns: CheckIn[];
  today: LocalDate;
}

export const AreaCards = memo(function AreaCards({ checkIns, today }: Props) {
  const { isLargeText } = useTheme();
  const { isNarrow } = useScreenSize();
  const isSingleColumn = isLargeText || isNarrow;
  const isBuildingRanges = checkIns.length < MIN_RANGE_DAY_COUNT;
  return (
    <>
      <SectionHeader
        title="Your areas"
        caption={isBuildingRanges ? `Ranges appear after ${MIN_RANGE_DAY_COUNT} days` : undefined}
      />
      <View style={styles.grid}>
        {AREA_IDS.map(area => (
          <AreaCard
            key={area}
            area={area}
            checkIns={checkIns}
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
