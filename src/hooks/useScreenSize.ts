import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 350;
const SHORT_HEIGHT = 700;

/** The layout classes of the smallest phones. */
export function useScreenSize(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useSafeAreaFrame();
  return { isNarrow: width < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}
