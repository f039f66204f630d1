import { z } from 'zod';

import type { Clock } from '../../platform';
import type { Database } from './database';
import { parseJson } from './parseJson';

const OFFSET_KEY = 'clockOffset';

/** A slower round trip, such as one during which the app was suspended, gives no usable offset. */
const MAX_ROUND_TRIP_MS = 10_000;
const PERSIST_THRESHOLD_MS = 1_000;

/** The device clock, corrected by its last measured offset from the server's. */
export class ServerClock {
  private offsetMs: number;

  private constructor(
    readonly deviceClock: Clock,
    private readonly database: Database,
    private storedOffsetMs: number,
  ) {
    this.offsetMs = storedOffsetMs;
  }

  static async open(deviceClock: Clock, database: Database): Promise<ServerClock> {
    const offsetMs = parseJson(await database.read(OFFSET_KEY), z.number()) ?? 0;
    return new ServerClock(deviceClock, database, offsetMs);
  }

  now(): number {
    return this.deviceClock.now() + this.offsetMs;
  }

  /** Measures the offset from a response to a request sent at device time `requestTime`. */
  async calibrate(serverTime: string, requestTime: number): Promise<void> {
    const responseTime = this.deviceClock.now();
    if (responseTime - requestTime > MAX_ROUND_TRIP_MS) return;
    // Measured at arrival, so that the corrected clock is never ahead of the server's.
    const offsetMs = Date.parse(serverTime) - responseTime;
    this.offsetMs = offsetMs;
    if (Math.abs(offsetMs - this.storedOffsetMs) < PERSIST_THRESHOLD_MS) return;
    await this.database.runExclusive(() => this.database.write({ [OFFSET_KEY]: String(offsetMs) }));
    this.storedOffsetMs = offsetMs;
  }
}
