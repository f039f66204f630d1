import { createFakePermission } from '../../dev/standIns/fakePermission';
import { createFakePushService } from '../../dev/standIns/fakePushService';
import type { AppStatus, ExportFile, PdfRequest, Platform } from '../../src/platform';
import { createObservableValue } from '../../src/platform/subscription';
import { createFakeAudioPlayer, createFakeAudioRecorder } from './audio';
import { createFakeExportFiles, createFakeRecordingFiles, type FakeFileSystem } from './files';
import { createFakeStorageOpener, createFakeTokenStorage } from './storage';

/** Stands still at 2026-03-10T12:00:00Z, in UTC, until it is set. */
export function createFakeClock() {
  const time = createObservableValue(Date.parse('2026-03-10T12:00:00Z'));
  const timeZone = createObservableValue('UTC');
  return {
    now: time.get,
    getTimeZone: timeZone.get,
    /** `instant` is epoch milliseconds or an ISO 8601 string with an offset. */
    setTime: (instant: number | string) => time.set(new Date(instant).getTime()),
    advance: (milliseconds: number) => time.set(time.get() + milliseconds),
    setTimeZone: timeZone.set,
  };
}

function createFakeNetwork() {
  const isOnline = createObservableValue(true);
  return { isOnline: isOnline.get, subscribe: isOnline.subscribe, setOnline: isOnline.set };
}

function createFakeAppState() {
  const status = createObservableValue<AppStatus>('active');
  return { getStatus: status.get, subscribe: status.subscribe, setStatus: status.set };
}

function createFakeKeepAwake() {
  const isActive = createObservableValue(false);
  return {
    isActive: isActive.get,
    activate: () => isActive.set(true),
    deactivate: () => isActive.set(false),
  };
}

function createDefaults() {
  const clock = createFakeClock();
  const fileSystem: FakeFileSystem = new Map();
  const exportFiles = createFakeExportFiles(fileSystem);
  const sharedFiles: (ExportFile & { content: Blob | undefined })[] = [];

  const platform = {
    apiUrl: 'http://api.evenday.test',
    deviceName: 'Test phone',
    clock,
    locale: {
      getLocaleTag: () => 'en-US',
      getRegion: () => 'US',
      uses24HourClock: (): boolean => false,
      getDecimalSeparator: () => '.',
    },
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    tokenStorage: createFakeTokenStorage(),
    openStorage: createFakeStorageOpener(),
    haptics: { tap() {} },
    splashScreen: { hide() {} },
    clipboard: { setText() {} },
    keepAwake: createFakeKeepAwake(),
    microphonePermission: createFakePermission(),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    audioPlayer: createFakeAudioPlayer(),
    recordingFiles: createFakeRecordingFiles(fileSystem),
    pushService: createFakePushService(clock),
    deviceAuthenticator: {
      isAvailable: async (): Promise<boolean> => true,
      authenticate: async (): Promise<boolean> => true,
      setPreviewHidden() {},
    },
    exportFiles,
    async share(files: ExportFile[]): Promise<boolean> {
      sharedFiles.push(...files.map(file => ({ ...file, content: fileSystem.get(file.uri) })));
      return true;
    },
    documentPicker: { pickDocument: async () => null },
    pdfPrinter: {
      print: ({ fileName, html }: PdfRequest) =>
        exportFiles.writeText({ name: fileName, mimeType: 'application/pdf' }, html),
    },
    PdfView: () => null,
    DateTimePicker: () => null,
  } satisfies Platform;

  return { ...platform, fileSystem, sharedFiles };
}

export type FakePlatform = ReturnType<typeof createDefaults>;

/** Returns an in-memory platform for Jest or plain Node. Each override replaces a whole member. */
export function createFakePlatform<Overrides extends Partial<Platform> = object>(
  overrides?: Overrides,
): Omit<FakePlatform, keyof Overrides> & Overrides {
  return Object.assign(createDefaults(), overrides);
}
