import { type PropsWithChildren, useState } from 'react';

import { PlatformProvider } from '../../src/contexts/PlatformContext';
import { PreferencesProvider } from '../../src/contexts/PreferencesContext';
import { ThemeProvider } from '../../src/contexts/ThemeContext';
import { createFakePlatform } from './platform';

/** The providers that a themed component needs, on a fake platform. Renders asynchronously. */
export function FakeProviders({ children }: PropsWithChildren) {
  const [platform] = useState(() => createFakePlatform());
  return (
    <PlatformProvider platform={platform}>
      <PreferencesProvider>
        <ThemeProvider>{children}</ThemeProvider>
      </PreferencesProvider>
    </PlatformProvider>
  );
}
