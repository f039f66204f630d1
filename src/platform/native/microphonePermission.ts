import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { Permission } from '../permission';

const MICROPHONE =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const microphonePermission: Permission = {
  isGranted: async () => (await check(MICROPHONE)) === RESULTS.GRANTED,
  request: async () => (await request(MICROPHONE)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
