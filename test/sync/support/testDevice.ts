import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { WebSocket } from 'ws';

import type { Journal } from '../../../src/domain/records';
import { SessionManager } from '../../../src/services/session/sessionManager';
import type { UserSession } from '../../../src/services/session/userSession';
import type { JournalChanges, SaveOptions } from '../../../src/services/store/journalWriter';
import type { SyncStatus } from '../../../src/services/sync/syncStatus';
import { createFakePlatform } from '../../fakes/platform';
import { TEST_PASSWORD } from '../../support/accounts';
import { type FaultProxy, startFaultProxy } from './faultProxy';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

const WAIT_TIMEOUT_MS = 30_000;

export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isMet())) {
    assert.ok(Date.now() < deadline, `Timed out waiting until ${description}`);
    await sleep(10);
  }
}

function buildBox(type: string, content: string): Buffer<ArrayBuffer> {
  const box = Buffer.from(`size${type}${content}`, 'latin1');
  box.writeUInt32BE(box.length);
  return box;
}

/** The smallest file that passes as an MP4 container with a sound track. */
export const RECORDING_BYTES = Buffer.concat([
  buildBox('ftyp', 'M4A \0\0\0\0M4A '),
  buildBox('moov', 'hdlrsoun'),
  buildBox('mdat', 'samples'),
]);

/** The app's real session, store and sync engine on an in-memory platform, behind a proxy. */
export class TestDevice {
  clockErrorMs = 0;
  timeZone = 'UTC';
  readonly platform;
  manager: SessionManager;

  private constructor(readonly proxy: FaultProxy) {
    this.platform = createFakePlatform({
      apiUrl: proxy.url,
      clock: { now: () => Date.now() + this.clockErrorMs, getTimeZone: () => this.timeZone },
    });
    this.manager = new SessionManager(this.platform);
  }

  static async start(apiUrl: string): Promise<TestDevice> {
    const device = new TestDevice(await startFaultProxy(apiUrl));
    await device.manager.restore();
    return device;
  }

  get session(): UserSession {
    const state = this.manager.state.get();
    assert.ok(state.status === 'signedIn', `The device is ${state.status}`);
    return state.session;
  }

  get syncStatus(): SyncStatus {
    return this.session.sync.status.get();
  }

  async signIn(email: string): Promise<void> {
    await this.manager.signIn({ email, password: TEST_PASSWORD });
  }

  /** Ends the app and launches it again, with only what it has stored. */
  async restart(): Promise<void> {
    await this.manager.close();
    this.manager = new SessionManager(this.platform);
    await this.manager.restore();
  }

  setOnline(isOnline: boolean): void {
    this.platform.network.setOnline(isOnline);
  }

  save(changes: JournalChanges, options?: SaveOptions): Promise<void> {
    return this.session.store.writer.save(changes, options);
  }

  readJournal(): Promise<Journal> {
    return this.session.store.reader.readAll();
  }

  /** Returns the bodies in sorted order. */
  async readNoteBodies(): Promise<string[]> {
    return (await this.readJournal()).notes.map(note => note.body).sort();
  }

  waitUntilSignedOut(): Promise<void> {
    return waitUntil('the device is signed out', () => {
      return this.manager.state.get().status === 'signedOut';
    });
  }

  /** Stores a recording file, and returns the fields with which a note refers to it. */
  async record(
    bytes: Buffer<ArrayBuffer> = RECORDING_BYTES,
  ): Promise<{ audioKey: string; audioSeconds: number }> {
    const audioKey = randomUUID();
    const uri = `file:///temporary/${audioKey}`;
    this.platform.fileSystem.set(uri, new Blob([bytes]));
    await this.platform.recordingFiles.save(this.session.store.userId, audioKey, uri);
    return { audioKey, audioSeconds: 3 };
  }

  /** Goes online and syncs, and asserts that nothing is left pending. */
  async sync(): Promise<void> {
    this.setOnline(true);
    assert.ok(await this.session.sync.syncNow(), JSON.stringify(this.syncStatus));
  }

  async stop(): Promise<void> {
    await this.manager.close();
    await this.proxy.stop();
  }
}
