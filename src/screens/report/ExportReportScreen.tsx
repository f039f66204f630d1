import { useState } from 'react';

import { Button } from '../../components/Button';
import { AreaTile } from '../../components/IconTile';
import { InlineMessage } from '../../components/InlineMessage';
import { ChoiceRow, ListGroup, SwitchRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { AREA_IDS, AREAS, type AreaId } from '../../domain/areas';
import type { DateRange } from '../../domain/localDate';
import { formatCount } from '../../domain/text';
import { useFormatter } from '../../hooks/useFormatter';
import { useCheckIns } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../routes';
import { ReportRangePicker, resolveRange, type RangeChoice } from './ReportRangePicker';

const DEFAULT_DAY_COUNT = 30;

function RangeSummary({ range }: { range: DateRange }) {
  const { formatDate } = useFormatter();
  const checkInCount = useCheckIns(range).data?.length;
  const { firstSync } = useSyncStatus();

  let message = `${formatDate(range.from, 'medium')} to ${formatDate(range.to, 'medium')}`;
  if (checkInCount === 0) message += ' · No check-ins in these dates';
  else if (checkInCount) message += ` · ${formatCount(checkInCount, 'check-in')}`;
  return (
    <>
      <InlineMessage icon="calendar-range" message={message} />
      {firstSync && (
        <InlineMessage
          icon="cloud-download-outline"
          message="Your journal is still arriving on this phone, so some days may be missing."
        />
      )}
    </>
  );
}

export function ExportReportScreen({ navigation }: ScreenProps<'ExportReport'>) {
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);
  const [areas, setAreas] = useState<AreaId[]>([...AREA_IDS]);
  const [includesNotes, setIncludesNotes] = useState(false);
  const range = resolveRange(rangeChoice, useToday());

  function toggleArea(area: AreaId): void {
    setAreas(areas.includes(area) ? areas.filter(other => other !== area) : [...areas, area]);
  }

  return (
    <Screen
      header={<StackHeader title="Export report" />}
      footer={
        <>
          {areas.length === 0 && <InlineMessage message="Choose at least one area." />}
          <Button
            label="Preview report"
            icon="file-chart-outline"
            isDisabled={areas.length === 0}
            onPress={() => navigation.navigate('ReportPreview', { range, areas, includesNotes })}
          />
        </>
      }
    >
      <Text color="textSecondary">
        A PDF of your charts, averages and habit counts, for a doctor, therapist or anyone you
        trust. You see it before anyone else does.
      </Text>
      <SectionHeader title="Dates" />
      <ReportRangePicker choice={rangeChoice} onChange={setRangeChoice} />
      <RangeSummary range={range} />
      <ListGroup>
        <SwitchRow
          icon="note-text-outline"
          label="Include notes"
          description="Your own words: notes, good moments and what was on your mind."
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      </ListGroup>
      <SectionHeader title="Areas" caption={`${areas.length} of ${AREA_IDS.length}`} />
      <ListGroup>
        {AREA_IDS.map(area => (
          <ChoiceRow
            key={area}
            role="checkbox"
            label={AREAS[area].name}
            leading={<AreaTile area={area} />}
            isSelected={areas.includes(area)}
            onPress={() => toggleArea(area)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
