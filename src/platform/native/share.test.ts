import { Platform } from 'react-native';
import Share from 'react-native-share';

import { createFakePlatform } from '../../../test/fakes/platform';
import { createShare } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const report = { name: 'a.pdf', mimeType: 'application/pdf', uri: 'file:///a.pdf' };
const table = { name: 'b.csv', mimeType: 'text/csv', uri: 'file:///b.csv' };

it.each([
  [[report], { url: report.uri, type: 'application/pdf' }],
  [[report, table], { urls: [report.uri, table.uri], type: '*/*' }],
])('describes the files to the share sheet (%#)', async (files, expectedOptions) => {
  await createShare(createFakePlatform().appState)(files);
  expect(Share.open).toHaveBeenLastCalledWith({ ...expectedOptions, failOnCancel: false });
});

it('on Android, resolves only after the user returns from the recipient', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { appState } = createFakePlatform();
  appState.setStatus('background');
  const onResolve = jest.fn();

  const sharing = createShare(appState)([report]).then(onResolve);
  await new Promise(resolve => setTimeout(resolve));
  expect(onResolve).not.toHaveBeenCalled();

  appState.setStatus('active');
  await sharing;
  expect(onResolve).toHaveBeenCalledWith(true);
});
