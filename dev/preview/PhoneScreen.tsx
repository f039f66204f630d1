import { type PropsWithChildren, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { SystemBars } from './SystemBars';

const EDGE_TO_EDGE_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };
const HOME_BUTTON_MAX_WIDTH = 375;

/** Provides the safe area that `SafeAreaProvider` measures on a phone. */
export function PhoneScreen({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = width > HOME_BUTTON_MAX_WIDTH ? EDGE_TO_EDGE_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <SystemBars insets={insets} />
    </SafeAreaFrameContext>
  );
}
