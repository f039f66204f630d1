// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

const platform = createNativePlatform();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={platform} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
