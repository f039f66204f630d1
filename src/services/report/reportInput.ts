import type { AreaId } from '../../domain/areas';
import type { Formatter } from '../../domain/formatter';
import type { DateRange, LocalDate } from '../../domain/localDate';
import type { Journal } from '../../domain/records';

export interface ReportOptions {
  range: DateRange;
  areas: readonly AreaId[];
  /** Covers all free text: notes and their titles, good moments and stressors. */
  includesNotes: boolean;
}

export interface ReportPalette {
  text: string;
  textSecondary: string;
  border: string;
  inputBorder: string;
  inset: string;
  accent: string;
  areaColors: Record<AreaId, { color: string }>;
}

export interface ReportInput extends ReportOptions {
  /** May hold records outside `range`. */
  journal: Journal;
  displayName: string;
  createdOn: LocalDate;
  formatter: Formatter;
  palette: ReportPalette;
}
