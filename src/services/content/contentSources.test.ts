import { readFileSync } from 'node:fs';

import { createFakePlatform } from '../../../test/fakes/platform';
import { supportDirectorySchema } from '../../domain/support';
import type { ApiClient } from '../api/client';
import { BUNDLED_SUPPORT_DIRECTORY, refreshContent, SUPPORT_SOURCE } from './contentSources';
import { readContent } from './contentStorage';

const serverDirectory = { ...BUNDLED_SUPPORT_DIRECTORY, emergencyNumbers: { US: '123' } };

function createApi(responseBody: unknown) {
  return { get: async () => responseBody } as unknown as ApiClient;
}

test('the bundled support list equals the seed file (npm run generate:support)', () => {
  const seedFile = readFileSync('server/evenday/content/data/support.json', 'utf8');

  expect(BUNDLED_SUPPORT_DIRECTORY).toEqual(supportDirectorySchema.parse(JSON.parse(seedFile)));
});

test('a fetched list is cached', async () => {
  const platform = createFakePlatform();

  await refreshContent(platform, createApi(serverDirectory), SUPPORT_SOURCE);

  expect(await readContent(platform, SUPPORT_SOURCE)).toEqual(serverDirectory);
});

test('an empty support list does not replace the cached one', async () => {
  const platform = createFakePlatform();
  await refreshContent(platform, createApi(serverDirectory), SUPPORT_SOURCE);
  const unseededApi = createApi({ emergencyNumbers: {}, resources: [] });

  await expect(refreshContent(platform, unseededApi, SUPPORT_SOURCE)).rejects.toThrow();

  expect(await readContent(platform, SUPPORT_SOURCE)).toEqual(serverDirectory);
});

test('a fetched list is returned when it cannot be cached', async () => {
  const storage = createFakePlatform().openStorage('content');
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  const platform = createFakePlatform({ openStorage: () => storage });

  const directory = await refreshContent(platform, createApi(serverDirectory), SUPPORT_SOURCE);

  expect(directory).toEqual(serverDirectory);
});

test.each(['{"resources":', '{"resources":1}'])(
  'the cached value %s reads as null',
  async value => {
    const platform = createFakePlatform();
    await platform.openStorage('content').setMany({ [SUPPORT_SOURCE.key]: value });

    expect(await readContent(platform, SUPPORT_SOURCE)).toBeNull();
  },
);
