import assert from 'node:assert/strict';

import type { SeededRandom } from '../../../dev/demo/seededRandom';
import { type CheckIn, type CollectionName, LEVELS, type Note } from '../../../src/domain/records';
import type { JournalChanges, SaveOptions } from '../../../src/services/store/journalWriter';
import {
  COLLECTION_NAMES,
  getRecordKey,
  type Identity,
} from '../../../src/services/store/storedRecord';
import { buildCheckIn, buildHabit, buildNote } from '../../support/records';
import type { TestDevice } from './testDevice';

/** Few dates, in two months, so that devices often edit the same record. */
const DATES = ['2026-02-28', '2026-03-01'];

/** Covers response latency; the devices' clocks are wrong by hours. */
const STAMP_TOLERANCE_MS = 30_000;

/** What the simulated users did. Every typed word and every recording key is unique. */
export class EditHistory {
  /** Words and recording keys that were saved, and that no user who saw them has removed. */
  readonly expectedTokens = new Set<string>();
  /** The latest stamp of each kind of edit, by `<collection>/<record key>`. */
  readonly lastSaveTimes = new Map<string, number>();
  readonly lastDeletionTimes = new Map<string, number>();
  private wordCount = 0;

  createWord(): string {
    this.wordCount += 1;
    return `word${this.wordCount}x`;
  }
}

export function listTokens(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/word\d+x|"audioKey":"[\w-]+"/g) ?? [];
}

/** Makes random edits on one device, as its screens would, and logs them in `history`. */
export class SimulatedUser {
  /** Saves the editor that is open, during which the user makes no other edit. */
  private saveOpenEditor: (() => Promise<void>) | null = null;

  constructor(
    readonly device: TestDevice,
    private readonly random: SeededRandom,
    private readonly history: EditHistory,
  ) {}

  async edit(): Promise<void> {
    if (this.saveOpenEditor) {
      // Other devices' changes often arrive while an editor is open.
      await this.device.session.sync.syncNow();
      return this.closeEditor();
    }
    await this.random.pickItem([
      () => this.openCheckIn(),
      () => this.openCheckIn(),
      () => this.openNote(),
      () => this.openNote(),
      () => this.editHabit(),
      () => this.tickHabit(),
      () => this.deleteRecord(),
      () => this.deleteRecord(),
    ])();
    if (this.random.nextBoolean(0.4)) await this.closeEditor();
  }

  async closeEditor(): Promise<void> {
    await this.saveOpenEditor?.();
    this.saveOpenEditor = null;
  }

  /** Appends a new word to `text`, or replaces it. */
  private rewrite(text: string | null | undefined): string {
    const word = this.history.createWord();
    return text && this.random.nextBoolean(0.7) ? `${text} ${word}` : word;
  }

  private async openCheckIn(): Promise<void> {
    const localDate = this.random.pickItem(DATES);
    const { checkIns } = await this.device.readJournal();
    const opened = checkIns.find(checkIn => checkIn.localDate === localDate);
    const content = {
      ...(opened ?? buildCheckIn(localDate)),
      mood: this.random.pickItem(LEVELS),
      positiveMoment: true,
      positiveText: this.rewrite(opened?.positiveText),
    };
    if (this.random.nextBoolean()) {
      const stressors = [this.history.createWord()];
      Object.assign(content, { kind: 'full', note: this.rewrite(opened?.note), stressors });
    }
    const openedVersions = { checkIn: opened?.updatedAt ?? null };
    this.saveOpenEditor = () => this.save({ checkIns: [content] }, opened, { openedVersions });
  }

  private async openNote(): Promise<void> {
    const { notes } = await this.device.readJournal();
    const opened = this.pickExisting(notes);
    const content = {
      ...(opened ?? buildNote(this.random.pickItem(DATES))),
      body: this.rewrite(opened?.body),
      ...(this.random.nextBoolean(0.2) ? await this.device.record() : {}),
    };
    const openedVersions = { note: opened?.updatedAt ?? null };
    this.saveOpenEditor = async () => {
      await this.save({ notes: [content] }, opened, { openedVersions });
      await this.device.session.store.drafts.remove('note');
    };
    await this.device.session.store.drafts.write('note', content);
  }

  private async editHabit(): Promise<void> {
    const habit = this.pickExisting((await this.device.readJournal()).habits) ?? buildHabit();
    await this.save({ habits: [{ ...habit, name: `Habit ${this.random.nextInteger(1, 99)}` }] });
  }

  private async tickHabit(): Promise<void> {
    const habit = this.pickExisting((await this.device.readJournal()).habits);
    if (!habit) return this.editHabit();
    const log = { habitId: habit.id, localDate: this.random.pickItem(DATES) };
    await this.save({ habitLogs: [{ ...log, done: this.random.nextBoolean() }] });
  }

  private async deleteRecord(): Promise<void> {
    const collection = this.random.pickItem(COLLECTION_NAMES);
    const record = this.pickExisting<Identity>((await this.device.readJournal())[collection]);
    if (!record) return;
    await this.device.session.store.writer.remove(collection, record);
    await this.logStamp(this.history.lastDeletionTimes, collection, record);
    for (const token of listTokens(record)) this.history.expectedTokens.delete(token);
  }

  private pickExisting<Item>(items: Item[]): Item | undefined {
    const index = Math.floor(this.random.nextFloat() * (items.length + 0.3));
    return items[index];
  }

  private async save(
    changes: JournalChanges,
    opened?: CheckIn | Note,
    options?: SaveOptions,
  ): Promise<void> {
    await this.device.save(changes, options);
    for (const collection of COLLECTION_NAMES) {
      const [content] = changes[collection] ?? [];
      if (content) await this.logStamp(this.history.lastSaveTimes, collection, content);
    }
    const [openedTokens, savedTokens] = [listTokens(opened), listTokens(changes)];
    for (const token of openedTokens) {
      if (!savedTokens.includes(token)) this.history.expectedTokens.delete(token);
    }
    for (const token of savedTokens) {
      if (!openedTokens.includes(token)) this.history.expectedTokens.add(token);
    }
  }

  private async logStamp(
    times: Map<string, number>,
    collection: CollectionName,
    identity: Identity,
  ): Promise<void> {
    const key = getRecordKey(collection, identity);
    const pendingRecords = await this.device.session.store.replica.readPending(collection);
    const time = Date.parse(pendingRecords.find(record => record.key === key)?.updatedAt ?? '');
    assert.ok(Math.abs(time - Date.now()) < STAMP_TOLERANCE_MS, 'The stamp is not server time');
    const historyKey = `${collection}/${key}`;
    times.set(historyKey, Math.max(time, times.get(historyKey) ?? 0));
  }
}
