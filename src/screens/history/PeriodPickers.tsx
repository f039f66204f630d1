import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getStartOfMonth, getYear, listMonths, MIN_YEAR } from '../../domain/calendar';
import type { Month } from '../../domain/calendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { radii, spacing } from '../../theme';
import { PeriodHeader } from './PeriodHeader';
import { YearHeader } from './YearHeader';

const YEARS_PER_PAGE = 16;

interface OptionProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function PeriodOption({ label, accessibilityLabel, isSelected, isDisabled, onPress }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} maxScale={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface LayoutProps extends PropsWithChildren {
  header: ReactNode;
  footer: ReactNode;
}

function PickerLayout({ header, footer, children }: LayoutProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        {header}
        <View role="radiogroup" style={styles.grid}>
          {children}
        </View>
      </Card>
      {footer}
    </ScrollView>
  );
}

interface PickerProps<Value> {
  value: Value;
  onSelect: (value: Value) => void;
}

/** Pages of years that end with the current one. */
export function YearPicker({ value, onSelect }: PickerProps<number>) {
  const currentYear = getYear(useToday());
  const [pageIndex, setPageIndex] = useState(Math.floor((currentYear - value) / YEARS_PER_PAGE));
  const lastYear = currentYear - pageIndex * YEARS_PER_PAGE;
  const firstYear = lastYear - YEARS_PER_PAGE + 1;
  const years = Array.from({ length: YEARS_PER_PAGE }, (_, index) => firstYear + index);
  return (
    <PickerLayout
      header={
        <PeriodHeader
          title={`${firstYear} – ${lastYear}`}
          unit="years"
          hasPrevious={firstYear > MIN_YEAR}
          hasNext={pageIndex > 0}
          onStep={direction => setPageIndex(pageIndex - direction)}
        />
      }
      footer={
        <Button
          label="This year"
          variant="secondary"
          maxTextScale={1.3}
          onPress={() => onSelect(currentYear)}
        />
      }
    >
      {years.map(year => (
        <PeriodOption
          key={year}
          label={String(year)}
          isSelected={year === value}
          isDisabled={year < MIN_YEAR}
          onPress={() => onSelect(year)}
        />
      ))}
    </PickerLayout>
  );
}

/** The months of one year, whose title opens a `YearPicker`. */
export function MonthPicker({ value, onSelect }: PickerProps<Month>) {
  const { formatDate } = useFormatter();
  const currentMonth = getStartOfMonth(useToday());
  const [year, setYear] = useState(getYear(value));
  const [isPickingYear, setIsPickingYear] = useState(false);

  function selectYear(selectedYear: number): void {
    setYear(selectedYear);
    setIsPickingYear(false);
  }

  if (isPickingYear) return <YearPicker value={year} onSelect={selectYear} />;
  return (
    <PickerLayout
      header={
        <YearHeader year={year} onChange={setYear} onTitlePress={() => setIsPickingYear(true)} />
      }
      footer={
        <Button
          label="This month"
          variant="secondary"
          maxTextScale={1.3}
          onPress={() => onSelect(currentMonth)}
        />
      }
    >
      {listMonths(year).map(month => (
        <PeriodOption
          key={month}
          label={formatDate(month, 'monthShort')}
          accessibilityLabel={`${formatDate(month, 'monthShort')} ${year}`}
          isSelected={month === value}
          isDisabled={month > currentMonth}
          onPress={() => onSelect(month)}
        />
      ))}
    </PickerLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.gap },
  card: { padding: spacing.tight, gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '25%',
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
