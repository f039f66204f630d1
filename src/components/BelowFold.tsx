import { useDeferredValue } from 'react';
import type { PropsWithChildren } from 'react';

/** Mounts `children` in a later render, so that the top of a screen is drawn first. */
export function BelowFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
