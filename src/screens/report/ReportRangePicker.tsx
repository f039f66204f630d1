import { DateTimeField } from '../../components/DateTimeField';
import { ListGroup, ListRow } from '../../components/List';
import { SegmentedControl } from '../../components/SegmentedControl';
import { addDays, getTrailingRange, isInRange } from '../../domain/localDate';
import type { DateRange, LocalDate } from '../../domain/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useFirstRecordDate } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

const PRESETS = [
  { label: '7 days', value: 7 },
  { label: '30 days', value: 30 },
  { label: '90 days', value: 90 },
  { label: '1 year', value: 365 },
];
/** A custom range can start this far back, or at the journal's first record if that is earlier. */
const SELECTABLE_DAY_COUNT = 3650;

/** A preset's number of days, ending today, or a custom range. */
export type RangeChoice = number | DateRange;

export function resolveRange(choice: RangeChoice, today: LocalDate): DateRange {
  return typeof choice === 'number' ? getTrailingRange(today, choice) : choice;
}

interface DateRowProps {
  label: string;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

function DateRow({ label, date, onChange }: DateRowProps) {
  const today = useToday();
  const firstRecordDate = useFirstRecordDate().data ?? today;
  const defaultMinimum = addDays(today, -SELECTABLE_DAY_COUNT);
  const bounds = {
    from: firstRecordDate < defaultMinimum ? firstRecordDate : defaultMinimum,
    to: today,
  };
  const picker = (
    <DateTimeField
      mode="date"
      value={date}
      formattedValue={useFormatter().formatDate(date, 'medium')}
      minimumDate={bounds.from}
      maximumDate={bounds.to}
      accessibilityLabel={label}
      onChange={value => isInRange(value, bounds) && onChange(value)}
    />
  );
  return <ListRow label={label} trailing={picker} />;
}

interface Props {
  choice: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}

export function ReportRangePicker({ choice, onChange }: Props) {
  const { from, to } = resolveRange(choice, useToday());
  return (
    <>
      <SegmentedControl<RangeChoice>
        accessibilityLabel="Length of the report"
        options={PRESETS}
        value={choice}
        onChange={onChange}
      />
      <ListGroup>
        {/* Moving one end past the other takes the other along. */}
        <DateRow
          label="From"
          date={from}
          onChange={date => onChange({ from: date, to: date > to ? date : to })}
        />
        <DateRow
          label="To"
          date={to}
          onChange={date => onChange({ from: date < from ? date : from, to: date })}
        />
      </ListGroup>
    </>
  );
}
