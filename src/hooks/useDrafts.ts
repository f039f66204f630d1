import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ZodType } from 'zod';

import { useUserSession } from '../contexts/AuthContext';
import type { StoredValue } from '../services/store/valueStore';
import { useLocalQuery } from './useLocalQuery';

interface DraftStore<Value> {
  /** Resolves to false if the draft could not be written, as when storage is full. */
  saveDraft(value: Value): Promise<boolean>;
  clearDraft(): Promise<boolean>;
}

function reportSuccess(write: Promise<void>): Promise<boolean> {
  return write.then(
    () => true,
    () => false,
  );
}

/** Writes the draft under `key` without reading or observing it. */
export function useDraftStore<Value>(key: string): DraftStore<Value> {
  const { drafts } = useUserSession().store;
  return {
    saveDraft: useCallback(value => reportSuccess(drafts.write(key, value)), [drafts, key]),
    clearDraft: useCallback(() => reportSuccess(drafts.remove(key)), [drafts, key]),
  };
}

/** The user's drafts whose key starts with `keyPrefix`, ordered by key. One that fails `schema` is left out. */
export function useDrafts<Value>(
  keyPrefix: string,
  schema: ZodType<Value>,
): UseQueryResult<StoredValue<Value>[]> {
  return useLocalQuery(['drafts', keyPrefix], ['drafts'], store =>
    store.drafts.list(keyPrefix, schema),
  );
}
