import { useState } from 'react';

import { Button } from '../../components/Button';
import { HelperText } from '../../components/HelperText';
import { AreaTile } from '../../components/IconTile';
import { InlineMessage } from '../../components/InlineMessage';
import { ChoiceRow, ListGroup, SwitchRow } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { AREA_IDS, AREAS, type AreaId } from '../../domain/areas';
import { formatCount } from '../../domain/text';
import { useCheckIns } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../routes';
import { ReportRangePicker, resolveRange, type RangeChoice } from './ReportRangePicker';

const DEFAULT_DAY_COUNT = 30;

function describeCheckInCount(count: number | undefined): string | undefined {
  if (count === undefined) return undefined;
  return count === 0
    ? 'No check-ins in these dates'
    : `${formatCount(count, 'check-in')} in these dates`;
}

export function ExportReportScreen({ navigation }: ScreenProps<'ExportReport'>) {
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>(DEFAULT_DAY_COUNT);
  const [areas, setAreas] = useState<AreaId[]>([...AREA_IDS]);
  const [includesNotes, setIncludesNotes] = useState(false);
  const range = resolveRange(rangeChoice, useToday());
  const checkInCount = useCheckIns(range).data?.length;
  const { firstSync } = useSyncStatus();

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
      <HelperText>
        A PDF of your charts, averages and habit counts, for a doctor, therapist or anyone you
        trust.
      </HelperText>
      <SectionHeader title="Dates" caption={describeCheckInCount(checkInCount)} />
      <ReportRangePicker choice={rangeChoice} onChange={setRangeChoice} />
      {firstSync && (
        <InlineMessage
          icon="cloud-download-outline"
          message="Your journal is still arriving on this phone, so some days may be missing."
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="note-text-outline"
          label="Include notes"
          description="Also good moments and what was on your mind."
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
