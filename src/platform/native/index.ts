import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';

import { parseApiUrl } from '../../config/apiUrl';
import type { Platform } from '..';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { DateTimePicker } from './DateTimePicker';
import {
  clipboard,
  clock,
  createAppState,
  createNetwork,
  getDeviceName,
  haptics,
  keepAwake,
  locale,
  splashScreen,
} from './device';
import { deviceAuthenticator } from './deviceAuthenticator';
import { documentPicker } from './documentPicker';
import { exportFiles } from './exportFiles';
import { microphonePermission } from './microphonePermission';
import { pdfPrinter } from './pdfPrinter';
import { PdfView } from './PdfView';
import { createPushService } from './pushService';
import { recordingFiles } from './recordingFiles';
import { createShare } from './share';
import { createTokenStorage } from './tokenStorage';

export function createNativePlatform(): Platform {
  const appState = createAppState();
  return {
    apiUrl: parseApiUrl(Config.API_URL, __DEV__),
    deviceName: getDeviceName(),
    clock,
    locale,
    network: createNetwork(),
    appState,
    tokenStorage: createTokenStorage(createAsyncStorage('installation')),
    openStorage: createAsyncStorage,
    haptics,
    splashScreen,
    clipboard,
    keepAwake,
    microphonePermission,
    audioRecorder: createAudioRecorder(appState),
    audioPlayer: createAudioPlayer(appState),
    recordingFiles,
    pushService: createPushService(clock),
    deviceAuthenticator,
    exportFiles,
    share: createShare(appState),
    documentPicker,
    pdfPrinter,
    PdfView,
    DateTimePicker,
  };
}
