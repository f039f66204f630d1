import { useMutation } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import { usePlatform } from '../contexts/PlatformContext';
import type { ExportFile } from '../platform';
import { printReport } from '../services/report/printReport';
import type { ReportOptions } from '../services/report/reportInput';
import { lightAreaColors, lightColors } from '../theme/colors';
import { useUser } from './useAuth';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/** Paper is white in every appearance. */
const REPORT_PALETTE = { ...lightColors, areaColors: lightAreaColors };

interface ReportPdf {
  /** Undefined while printing and after a failure. */
  file: ExportFile | undefined;
  error: Error | null;
  retry(): void;
}

/** Prints the report from local records. The file is deleted when the component unmounts. */
export function useReportPdf(options: ReportOptions): ReportPdf {
  const { pdfPrinter, exportFiles } = usePlatform();
  const { reader } = useUserSession().store;
  const { displayName, region } = useUser();
  const formatter = useFormatter();
  const createdOn = useToday();

  const { mutateAsync, data, error } = useMutation({
    mutationFn: async (reportOptions: ReportOptions) => {
      const { range, includesNotes } = reportOptions;
      const journal = {
        checkIns: await reader.readCheckIns(range),
        notes: includesNotes ? await reader.readNotes(range) : [],
        habits: await reader.readHabits(),
        habitLogs: await reader.readHabitLogs(range),
      };
      const input = { journal, displayName, createdOn, formatter, palette: REPORT_PALETTE };
      return printReport(pdfPrinter, { ...reportOptions, ...input }, region);
    },
  });
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    // A failure to print is shown through `error`.
    const printedFile = mutateAsync(options).catch(() => null);
    return () => {
      // A file that cannot be deleted now is in the cache directory, which sign-out clears.
      printedFile.then(file => file && exportFiles.remove(file)).catch(() => undefined);
    };
  }, [options, attemptCount, mutateAsync, exportFiles]);

  return { file: data, error, retry };
}
