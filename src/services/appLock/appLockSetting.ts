import { z } from 'zod';

import { QUARANTINE_PREFIX } from '../store/database';
import type { UserStore } from '../store/userStore';

const SETTING_KEY = 'appLock:v1';

const settingSchema = z.object({ isEnabled: z.boolean() });

/** A setting that was quarantined as unreadable counts as enabled, until it is written again. */
export async function readIsAppLockEnabled({ settings, database }: UserStore): Promise<boolean> {
  const setting = await settings.read(SETTING_KEY, settingSchema);
  if (setting) return setting.isEnabled;
  return database.listKeys(`${QUARANTINE_PREFIX}settings/${SETTING_KEY}/`).length > 0;
}

export function writeIsAppLockEnabled({ settings }: UserStore, isEnabled: boolean): Promise<void> {
  return settings.write(SETTING_KEY, { isEnabled });
}
