/** Prints what the app would import from a file, as JSON. Usage: npm run --silent import:preview -- FILE */
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { format } from 'date-fns';

import { buildImportRecords } from '../src/services/import/importRecords';
import { readImportFile } from '../src/services/import/readImportFile';

async function previewFile(filePath: string): Promise<void> {
  const { size } = await stat(filePath);
  const { source, preview } = await readImportFile(
    { name: filePath, sizeBytes: size, readText: () => readFile(filePath, 'utf8') },
    format(new Date(), 'yyyy-MM-dd'),
  );
  const { dayCount, range, moodLabels, activities, ignoredFields } = preview;
  const records = await buildImportRecords(source, { moodLevels: new Map(), activities }, []);

  const output = {
    format: preview.format,
    dayCount,
    range,
    unknownMoodLabels: moodLabels
      .filter(mood => mood.defaultLevel === null)
      .map(mood => mood.label),
    ...records,
  };
  // A Daylio note's `createdAt` depends on the time zone; the output is the same on every machine.
  const omitCreatedAt = (key: string, value: unknown) => (key === 'createdAt' ? undefined : value);
  console.log(JSON.stringify(output, omitCreatedAt, 2));
  if (ignoredFields.length > 0) console.error(`Not imported: ${ignoredFields.join(', ')}`);
}

const [fileArgument, ...extraArguments] = process.argv.slice(2);
if (fileArgument === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run --silent import:preview -- FILE');
  process.exitCode = 2;
} else {
  // npm runs scripts in the project root and passes the caller's directory in INIT_CWD.
  previewFile(resolve(process.env.INIT_CWD ?? '', fileArgument)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
