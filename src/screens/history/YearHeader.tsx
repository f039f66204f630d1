import { getYear, MIN_YEAR } from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { PeriodHeader } from './PeriodHeader';

interface Props {
  year: number;
  onChange: (year: number) => void;
  onTitlePress: () => void;
}

export function YearHeader({ year, onChange, onTitlePress }: Props) {
  const currentYear = getYear(useToday());
  return (
    <PeriodHeader
      title={String(year)}
      unit="year"
      hasPrevious={year > MIN_YEAR}
      hasNext={year < currentYear}
      onStep={direction => onChange(year + direction)}
      onTitlePress={onTitlePress}
    />
  );
}
