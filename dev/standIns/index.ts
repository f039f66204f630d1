import type { Platform } from '../../src/platform';
import { createObservableValue } from '../../src/platform/subscription';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { DateTimePicker } from './DateTimePicker';
import {
  clipboard,
  clock,
  createKeepAwake,
  createLocale,
  createNetwork,
  observeAppStatus,
  tokenStorage,
} from './device';
import { createFakePushService } from './fakePushService';
import { documentPicker, exportFiles, pdfPrinter, share } from './files';
import { PdfView } from './PdfView';
import { createPreviewPermission, requestBrowserMicrophone } from './permissions';
import type { PreviewControls } from './previewControls';
import { recordingFiles } from './recordingFiles';
import { openStorage } from './storage';
import { showSystemPrompt } from './systemPrompt';

/** Returns the browser's stand-ins, and exposes their controls as `window.previewControls`. */
export function createPreviewPlatform({ apiUrl }: { apiUrl: string }): Platform {
  const appStatus = observeAppStatus();
  const appState = { getStatus: appStatus.get, subscribe: appStatus.subscribe };
  const isPreviewHidden = createObservableValue(false);
  const keepAwake = createKeepAwake();
  const controls: PreviewControls = {
    pushService: {
      ...createFakePushService(clock),
      permission: createPreviewPermission('Notifications', appStatus),
    },
    microphonePermission: createPreviewPermission(
      'Microphone',
      appStatus,
      requestBrowserMicrophone,
    ),
    hasPasscode: true,
    setAppStatus: appStatus.set,
    isKeptAwake: keepAwake.isActive,
    isPreviewHidden: isPreviewHidden.get,
  };
  window.previewControls = controls;

  return {
    apiUrl,
    deviceName: 'Browser preview',
    clock,
    locale: createLocale(),
    network: createNetwork(),
    appState,
    tokenStorage,
    openStorage,
    // A desktop browser has no vibration motor, and the page has no launch screen.
    haptics: { tap() {} },
    splashScreen: { hide() {} },
    clipboard,
    keepAwake,
    microphonePermission: controls.microphonePermission,
    audioRecorder: createAudioRecorder(appState),
    audioPlayer: createAudioPlayer(),
    recordingFiles,
    pushService: controls.pushService,
    deviceAuthenticator: {
      isAvailable: async () => controls.hasPasscode,
      authenticate: title =>
        showSystemPrompt({
          title,
          message: 'Simulated in the preview. A phone asks for your face, fingerprint or passcode.',
          confirmLabel: 'Authenticate',
        }),
      setPreviewHidden: isPreviewHidden.set,
    },
    exportFiles,
    share,
    documentPicker,
    pdfPrinter,
    PdfView,
    DateTimePicker,
  };
}
