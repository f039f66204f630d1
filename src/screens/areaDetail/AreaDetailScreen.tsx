import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../contexts/ThemeContext';
import { GoodMomentList } from '../../components/GoodMomentList';
import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { AREAS } from '../../domain/areas';
import type { AreaId } from '../../domain/areas';
import { listGoodMoments } from '../../domain/goodMoments';
import { getTrailingRange } from '../../domain/localDate';
import type { CheckIn } from '../../domain/records';
import { computeTrend, getFieldName, listTrendFields, TREND_DAY_COUNTS } from '../../domain/trend';
import { HISTORY_DAY_COUNT } from '../../domain/usualRange';
import { useCheckIns } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { areaIcons } from '../../theme';
import { RelatedArticles } from '../reading/RelatedArticles';
import type { ScreenProps } from '../routes';
import { TrendCard } from './TrendCard';
import { TrendStatistics } from './TrendStatistics';

const PERIOD_OPTIONS = TREND_DAY_COUNTS.map(value => ({ value, label: `${value} days` }));
const RECENT_MOMENT_COUNT = 5;

interface AreaTrendsProps {
  area: AreaId;
  checkIns: CheckIn[];
  dayCount: number;
}

function AreaTrends({ area, checkIns, dayCount }: AreaTrendsProps) {
  const navigation = useNavigation();
  const { areaColors } = useTheme();
  const today = useToday();
  const trends = listTrendFields(area).map(field => computeTrend(checkIns, field, today, dayCount));
  if (trends.every(trend => trend.answers.length === 0)) {
    return (
      <EmptyState
        icon={areaIcons[area]}
        color={areaColors[area].color}
        title={`No answers in these ${dayCount} days`}
        message="Each check-in adds a day to this chart."
        action={{
          label: 'Quick check-in',
          onPress: () => navigation.navigate('CheckIn', { kind: 'quick' }),
        }}
      />
    );
  }

  const moments = listGoodMoments(checkIns, getTrailingRange(today, dayCount));
  return (
    <>
      {trends.map(trend => (
        <Fragment key={trend.field}>
          {trends.length > 1 && <SectionHeader title={getFieldName(trend.field)} />}
          <TrendCard area={area} trend={trend} />
          <TrendStatistics trend={trend} />
        </Fragment>
      ))}
      {area === 'positiveMoments' && (
        <GoodMomentList
          title="Lately, in your words"
          moments={moments.slice(-RECENT_MOMENT_COUNT).reverse()}
        />
      )}
    </>
  );
}

export function AreaDetailScreen({ route }: ScreenProps<'AreaDetail'>) {
  const { area } = route.params;
  const [dayCount, setDayCount] = useState(HISTORY_DAY_COUNT);
  const query = useCheckIns(getTrailingRange(useToday(), Math.max(...TREND_DAY_COUNTS)));
  return (
    <Screen header={<StackHeader title={AREAS[area].name} />}>
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <JournalQuery queries={[query]} skeletonHeights={[380, 72]}>
        {checkIns => <AreaTrends area={area} checkIns={checkIns} dayCount={dayCount} />}
      </JournalQuery>
      <RelatedArticles topic={area} />
    </Screen>
  );
}
