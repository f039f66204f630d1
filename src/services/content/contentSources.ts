import { z } from 'zod';

import { articleSchema } from '../../domain/articles';
import type { Article } from '../../domain/articles';
import { supportDirectorySchema } from '../../domain/support';
import type { SupportDirectory } from '../../domain/support';
import type { Platform } from '../../platform';
import type { ApiClient } from '../api/client';
import { writeContent } from './contentStorage';
import type { ContentEntry } from './contentStorage';
import bundledDirectory from './supportDirectory.generated.json';

export interface ContentSource<Value> extends ContentEntry<Value> {
  request(publicApi: ApiClient): Promise<Value>;
}

export const BUNDLED_SUPPORT_DIRECTORY = supportDirectorySchema.parse(bundledDirectory);

export const SUPPORT_SOURCE: ContentSource<SupportDirectory> = {
  key: 'supportDirectory:v1',
  schema: supportDirectorySchema,
  // Without a region filter, so that changing region needs no network.
  request: publicApi => publicApi.get('/support'),
};

export const ARTICLE_SOURCE: ContentSource<Article[]> = {
  key: 'articles:v1',
  schema: z.array(articleSchema),
  request: async publicApi => (await publicApi.get('/articles')).articles,
};

/** Replaces the cached copy with the server's. An invalid response rejects and changes nothing. */
export async function refreshContent<Value>(
  platform: Platform,
  publicApi: ApiClient,
  source: ContentSource<Value>,
): Promise<Value> {
  const value = source.schema.parse(await source.request(publicApi));
  await writeContent(platform, source, value);
  return value;
}
