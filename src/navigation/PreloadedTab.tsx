import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { ContentHiddenContext, useIsContentHidden } from '../contexts/AppLockContext';

type Props = PropsWithChildren<{ delayMs: number }>;

/**
 * Mounts `children` on the tab's first focus, or in the background after `delayMs`. Unlike
 * `navigation.preload`, the background render is a transition, which a tap interrupts.
 */
export function PreloadedTab({ delayMs, children }: Props) {
  const isFocused = useIsFocused();
  const isAppHidden = useIsContentHidden();
  // Two states, because React drops an update made in render while a transition of it is pending.
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  const [isPreloaded, setIsPreloaded] = useState(false);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => startTransition(() => setIsPreloaded(true)), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);

  if (!hasBeenFocused && !isPreloaded) return null;
  return (
    <ContentHiddenContext value={isAppHidden || !hasBeenFocused}>{children}</ContentHiddenContext>
  );
}
