import { type PropsWithChildren, useState } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PlatformProvider } from '../../src/contexts/PlatformContext';
import { PreferencesProvider } from '../../src/contexts/PreferencesContext';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import { createFakePlatform } from './platform';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** The providers that a themed component needs, on a fake platform. Renders asynchronously. */
export function FakeProviders({ children }: PropsWithChildren) {
  const [platform] = useState(() => createFakePlatform());
  return (
    <PlatformProvider platform={platform}>
      <PreferencesProvider>
        <ThemeProvider>
          <SafeAreaFrameContext value={FRAME}>
            <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
          </SafeAreaFrameContext>
        </ThemeProvider>
      </PreferencesProvider>
    </PlatformProvider>
  );
}
