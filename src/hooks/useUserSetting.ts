import { useCallback } from 'react';
import type { ZodType } from 'zod';

import { useUserSession } from '../contexts/AuthContext';
import { useLocalQuery } from './useLocalQuery';

export interface UserSetting<Value> {
  isLoaded: boolean;
  /** Null until the setting is first written. */
  value: Value | null;
  /** Rejects if the value could not be written. */
  setValue(value: Value): Promise<void>;
}

/** A small value of the signed-in user that stays on this device until sign-out. */
export function useUserSetting<Value>(key: string, schema: ZodType<Value>): UserSetting<Value> {
  const { settings } = useUserSession().store;
  const { data, isPending } = useLocalQuery(['setting', key], ['settings'], () =>
    settings.read(key, schema),
  );
  return {
    isLoaded: !isPending,
    value: data ?? null,
    setValue: useCallback(value => settings.write(key, value), [settings, key]),
  };
}
