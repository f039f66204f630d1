import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ZodType } from 'zod';

import { useUserSession } from '../contexts/AuthContext';
import type { StoredValue } from '../services/store/valueStore';
import { useLocalQuery } from './useLocalQuery';

export type StoredDraft<Value> = StoredValue<Value>;

export interface DraftStore<Value> {
  /** Resolves to false if the draft could not be written, as when storage is full. */
  saveDraft(value: Value): Promise<boolean>;
  clearDraft(): Promise<boolean>;
}

export interface DraftState<Value> extends DraftStore<Value> {
  isLoaded: boolean;
  draft: Value | null;
}

function reportSuccess(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => false,
  );
}

/** The user's draft under `key`. Use one `schema` for a key; a draft that fails it reads as null. */
export function useDraft<Value>(key: string, schema: ZodType<Value>): DraftState<Value> {
  const { drafts } = useUserSession().store;
  const { data, isPending } = useLocalQuery(['draft', key], ['drafts'], () =>
    drafts.read(key, schema),
  );
  return { isLoaded: !isPending, draft: data ?? null, ...useDraftStore<Value>(key) };
}

/** Writes the draft under `key` without reading or observing it. */
export function useDraftStore<Value>(key: string): DraftStore<Value> {
  const { drafts } = useUserSession().store;
  return {
    saveDraft: useCallback(value => reportSuccess(drafts.write(key, value)), [drafts, key]),
    clearDraft: useCallback(() => reportSuccess(drafts.remove(key)), [drafts, key]),
  };
}

/** The user's drafts whose key starts with `keyPrefix`, ordered by key. */
export function useDrafts<Value>(
  keyPrefix: string,
  schema: ZodType<Value>,
): UseQueryResult<StoredDraft<Value>[]> {
  return useLocalQuery(['drafts', keyPrefix], ['drafts'], store =>
    store.drafts.list(keyPrefix, schema),
  );
}
