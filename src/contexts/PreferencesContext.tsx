import { createContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { z } from 'zod';

import { usePlatform } from './PlatformContext';
import { useRequiredContext } from './useRequiredContext';

const STORAGE_NAME = 'preferences';

// Each preference is one stored string. A missing or unknown value reads as the default.
const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  weekStart: z.enum(['region', 'monday', 'saturday', 'sunday']).catch('region'),
});

/** Display settings of this phone. They hold no personal data and outlive sign-out. */
export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesValue extends Preferences {
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

/** Renders `children` once the stored preferences are read, so the first frame has the right theme. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const storage = useMemo(() => platform.openStorage(STORAGE_NAME), [platform]);
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void storage
      .getMany(preferencesSchema.keyof().options)
      .catch(() => ({}))
      .then(storedValues => setPreferences(preferencesSchema.parse(storedValues)));
  }, [storage]);

  const value = useMemo(
    () =>
      preferences && {
        ...preferences,
        async updatePreferences(changes: Partial<Preferences>) {
          setPreferences({ ...preferences, ...changes });
          await storage.setMany(changes);
        },
      },
    [preferences, storage],
  );

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
