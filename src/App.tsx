import { StatusBar } from 'react-native';

import { ToastHost } from './components/Toast';
import { AuthProvider } from './contexts/AuthContext';
import { DeepLinkProvider } from './contexts/DeepLinkContext';
import { LocalTimeProvider } from './contexts/LocalTimeContext';
import { PlatformProvider } from './contexts/PlatformContext';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { useContentPrefetch } from './hooks/useContent';
import { AppLockGate } from './navigation/AppLockGate';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform';

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

/** A component of its own, so that a content refresh does not re-render the navigator. */
function ContentPrefetch() {
  useContentPrefetch();
  return null;
}

interface Props {
  platform: Platform;
  /** Multiplies the type scale, on top of the system's text size. */
  textScale?: number;
}

export function App({ platform, textScale }: Props) {
  return (
    <PlatformProvider platform={platform}>
      <PreferencesProvider>
        <ThemeProvider textScale={textScale}>
          <ThemedStatusBar />
          <LocalTimeProvider>
            <DeepLinkProvider>
              <AuthProvider>
                <AppLockGate>
                  <RootNavigator />
                </AppLockGate>
                <ContentPrefetch />
              </AuthProvider>
            </DeepLinkProvider>
          </LocalTimeProvider>
          <ToastHost />
        </ThemeProvider>
      </PreferencesProvider>
    </PlatformProvider>
  );
}
