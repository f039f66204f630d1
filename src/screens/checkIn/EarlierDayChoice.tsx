import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useCheckIns } from '../../hooks/useRecords';

interface Props {
  startedDate: LocalDate;
  /** Null means today. */
  value: LocalDate | null;
  onChange: (value: LocalDate | null) => void;
}

/** Offers the day on which the draft was started, unless that day already has a check-in. */
export function EarlierDayChoice({ startedDate, value, onChange }: Props) {
  const { formatDate } = useFormatter();
  const { data: checkIns } = useCheckIns({ from: startedDate, to: startedDate });
  if (checkIns?.length !== 0) return null;
  const startedLabel = `${formatDate(startedDate, 'weekdayShort')} ${formatDate(startedDate, 'short')}`;
  return (
    <Card>
      <Text variant="caption" color="textSecondary" maxScale={1.4}>
        {formatDate(startedDate, 'long')} has no check-in yet. Which day is this one for?
      </Text>
      <SegmentedControl
        accessibilityLabel="Day of this check-in"
        options={[
          { value: startedDate, label: startedLabel },
          { value: null, label: 'Today' },
        ]}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
