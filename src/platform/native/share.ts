import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { AppState } from '../device';
import type { ShareFiles } from '../files';

function waitUntilActive(appState: AppState): Promise<void> {
  if (appState.getStatus() === 'active') return Promise.resolve();
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(status => {
      if (status !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

export function createShare(appState: AppState): ShareFiles {
  return async files => {
    const mimeTypes = [...new Set(files.map(file => file.mimeType))];
    const urls = files.map(file => file.uri);
    const { success } = await Share.open({
      // Many Android apps accept one file but not a list, even a list of one.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
      failOnCancel: false,
    });
    // Android can answer while the recipient is still in front and has not read the files.
    if (Platform.OS === 'android') await waitUntilActive(appState);
    return success;
  };
}
