import { enableScreens } from 'react-native-screens';

import { App } from '../../src/App';
import { createPreviewPlatform } from '../standIns';
import { storeLaunchSession } from './launchSession';
import { PhoneScreen } from './PhoneScreen';
import { useTextScale } from './useTextScale';

// Detaches inactive tabs, which is the default only on a phone.
enableScreens();

const platform = createPreviewPlatform({ apiUrl: import.meta.env.API_URL });
await storeLaunchSession(platform);

export function PhoneApp() {
  const textScale = useTextScale();
  return (
    <PhoneScreen>
      <App platform={platform} textScale={textScale} />
    </PhoneScreen>
  );
}
