import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip, ChipScroller } from '../../components/Chip';
import { JournalQuery } from '../../components/JournalQuery';
import { ModalSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { AREAS, MOOD_FIRST_AREA_IDS } from '../../domain/areas';
import type { AreaId } from '../../domain/areas';
import { listMonths } from '../../domain/calendar';
import type { Month } from '../../domain/calendar';
import { getLevelsByDate } from '../../domain/yearLevels';
import { useYearHistory } from '../../hooks/useHistory';
import { CalendarSkeleton } from './CalendarSkeleton';
import { YearPicker } from './PeriodPickers';
import { YearBreakdown } from './YearBreakdown';
import { YearHeader } from './YearHeader';
import { YearLegend } from './YearLegend';
import { YearMonth } from './YearMonth';

interface Props {
  year: number;
  area: AreaId;
  onYearChange: (year: number) => void;
  onAreaChange: (area: AreaId) => void;
  onMonthPress: (month: Month) => void;
}

export function YearView({ year, area, onYearChange, onAreaChange, onMonthPress }: Props) {
  const historyQuery = useYearHistory(year);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const history = historyQuery.data;
  const levelsByDate = useMemo(
    () => getLevelsByDate(history?.checkIns ?? [], area),
    [history, area],
  );
  return (
    <>
      <ChipScroller>
        {MOOD_FIRST_AREA_IDS.map(areaId => (
          <Chip
            key={areaId}
            label={AREAS[areaId].shortName}
            isSelected={areaId === area}
            onPress={() => onAreaChange(areaId)}
          />
        ))}
      </ChipScroller>
      <Card style={styles.card}>
        <YearHeader
          year={year}
          onChange={onYearChange}
          onTitlePress={() => setIsPickerOpen(true)}
        />
        {historyQuery.isPending && (
          <CalendarSkeleton rowCount={4} columnCount={3} cellHeight={92} />
        )}
        {history && levelsByDate.size === 0 && (
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            maxScale={1.5}
            style={styles.hint}
          >
            Each check-in colours in a day.
          </Text>
        )}
        {history && (
          <View style={styles.months}>
            {listMonths(history.year).map((month, index) => (
              <YearMonth
                key={index}
                month={month}
                area={area}
                levelsByDate={levelsByDate}
                onPress={onMonthPress}
              />
            ))}
          </View>
        )}
        {levelsByDate.size > 0 && <YearLegend area={area} />}
      </Card>
      <JournalQuery queries={[historyQuery]} skeletonHeights={[190]}>
        {loadedHistory => (
          <YearBreakdown
            year={loadedHistory.year}
            area={area}
            levels={[...levelsByDate.values()]}
          />
        )}
      </JournalQuery>
      <ModalSheet
        isVisible={isPickerOpen}
        title="Go to a year"
        onClose={() => setIsPickerOpen(false)}
      >
        <YearPicker
          value={year}
          onSelect={selectedYear => {
            setIsPickerOpen(false);
            onYearChange(selectedYear);
          }}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingTop: 4, paddingBottom: 8, gap: 0 },
  hint: { paddingBottom: 8 },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
});
