import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { pdfPrinter } from './pdfPrinter';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/temporary.pdf' })),
}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  mkdir: async () => {},
  moveFile: async () => {},
}));

const request = { html: '<p>Report</p>', paperSize: 'A4', fileName: 'My report.pdf' } as const;

it('returns an export file with the requested name', async () => {
  expect((await pdfPrinter.print(request)).uri).toBe('file:///cache/exports/My%20report.pdf');
});

it.each([
  ['ios', false],
  ['android', true],
])('on %s, sets the margins in the document: %s', async (platformName, expected) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  await pdfPrinter.print(request);
  const [{ html }] = jest.mocked(generatePDF).mock.lastCall;
  expect(html.includes('@page')).toBe(expected);
});
