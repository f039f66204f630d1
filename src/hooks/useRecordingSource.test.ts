import { act, waitFor } from '@testing-library/react-native';

import { renderSignedInHook } from '../../test/fakes/renderSignedInHook';
import { createSignedInPlatform, STORED_USER } from '../../test/fakes/storedSession';
import { useUserSession } from '../contexts/AuthContext';
import { ApiError, UNREACHABLE_CODE } from '../services/api/apiError';
import { fetchRecordingUrl } from '../services/api/audio';
import { useRecordingSource } from './useRecordingSource';

jest.mock('../services/api/audio');

const AUDIO_KEY = 'audio-key';
const SIGNED_LINK = 'https://api.evenday.test/downloads/recording';

async function renderSource({ hasLocalFile = false } = {}) {
  const platform = await createSignedInPlatform();
  if (hasLocalFile) {
    platform.fileSystem.set('file:///temporary/a', new Blob(['audio']));
    await platform.recordingFiles.save(STORED_USER.id, AUDIO_KEY, 'file:///temporary/a');
  }
  const { result } = await renderSignedInHook(
    () => ({ ...useRecordingSource(AUDIO_KEY), topics: useUserSession().sync.topics }),
    platform,
  );
  await waitFor(() => expect(result.current.status).not.toBe('loading'));
  return result;
}

beforeEach(() => jest.mocked(fetchRecordingUrl).mockReset());

it('uses the local file without a server request', async () => {
  const result = await renderSource({ hasLocalFile: true });
  expect(result.current).toMatchObject({ status: 'ready', uri: expect.stringMatching(/^file:/) });
  expect(fetchRecordingUrl).not.toHaveBeenCalled();
});

it.each(['audio', 'notes'] as const)('is uploading until the server announces %s', async topic => {
  const notFound = new ApiError({ code: 'not_found', message: 'Not found', status: 404 });
  jest.mocked(fetchRecordingUrl).mockRejectedValueOnce(notFound).mockResolvedValue(SIGNED_LINK);
  const result = await renderSource();
  expect(result.current.status).toBe('uploading');

  act(() => result.current.topics.emit(topic));

  await waitFor(() => expect(result.current).toMatchObject({ status: 'ready', uri: SIGNED_LINK }));
});

it('refetches if the recording is announced while a request is in flight', async () => {
  const notFound = new ApiError({ code: 'not_found', message: 'Not found', status: 404 });
  jest
    .mocked(fetchRecordingUrl)
    .mockRejectedValueOnce(notFound)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(SIGNED_LINK);
  const result = await renderSource();
  act(() => result.current.topics.emit('notes'));
  await waitFor(() => expect(fetchRecordingUrl).toHaveBeenCalledTimes(2));

  act(() => result.current.topics.emit('audio'));

  await waitFor(() => expect(result.current.status).toBe('ready'));
});

it('drops a cached link when the server has purged the recording', async () => {
  const purged = new ApiError({ code: 'recording_purged', message: 'Purged', status: 410 });
  jest.mocked(fetchRecordingUrl).mockResolvedValueOnce(SIGNED_LINK).mockRejectedValue(purged);
  const result = await renderSource();

  act(() => result.current.retry());

  await waitFor(() => expect(result.current).toMatchObject({ status: 'purged', uri: null }));
});

it('is unavailable when the server is unreachable', async () => {
  const unreachable = new ApiError({ code: UNREACHABLE_CODE, message: 'Network Error' });
  jest.mocked(fetchRecordingUrl).mockRejectedValue(unreachable);
  expect((await renderSource()).current).toMatchObject({ status: 'unavailable', uri: null });
});
