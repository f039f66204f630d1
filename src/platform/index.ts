import type { AudioPlayer, AudioRecorder, RecordingFiles } from './audio';
import type { DateTimePicker } from './dateTimePicker';
import type {
  AppState,
  Clipboard,
  Clock,
  Haptics,
  KeepAwake,
  Locale,
  Network,
  SplashScreen,
} from './device';
import type { DeviceAuthenticator } from './deviceAuthenticator';
import type { DocumentPicker, ExportFiles, PdfPrinter, PdfView, ShareFiles } from './files';
import type { Permission } from './permission';
import type { PushService } from './pushService';
import type { KeyValueStorage, TokenStorage } from './storage';

export type * from './audio';
export type * from './dateTimePicker';
export type * from './device';
export type * from './deviceAuthenticator';
export type * from './files';
export type * from './permission';
export type * from './pushService';
export type * from './storage';
export type { Unsubscribe } from './subscription';

/** Everything that the app needs from the device. The entry point creates it and hands it to App. */
export interface Platform {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  /** Names this device in the list of signed-in devices. */
  deviceName: string;
  clock: Clock;
  locale: Locale;
  network: Network;
  appState: AppState;
  tokenStorage: TokenStorage;
  /** `name` becomes a file name: use only letters, digits, `-` and `_`. */
  openStorage(name: string): KeyValueStorage;
  haptics: Haptics;
  splashScreen: SplashScreen;
  clipboard: Clipboard;
  keepAwake: KeepAwake;
  microphonePermission: Permission;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  recordingFiles: RecordingFiles;
  pushService: PushService;
  deviceAuthenticator: DeviceAuthenticator;
  exportFiles: ExportFiles;
  share: ShareFiles;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  PdfView: PdfView;
  DateTimePicker: DateTimePicker;
}
