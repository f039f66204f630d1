import { useEffect, useEffectEvent } from 'react';

import { useUserSession } from '../contexts/AuthContext';
import type { LiveTopic } from '../services/sync/liveConnection';

/** Calls `listener` when the server reports a change of `topic`, and after each reconnect. */
export function useLiveTopic(topic: LiveTopic, listener: () => void): void {
  const { sync } = useUserSession();
  const notifyListener = useEffectEvent(listener);
  useEffect(
    () =>
      sync.topics.subscribe(changedTopic => {
        if (changedTopic === topic) notifyListener();
      }),
    [sync, topic],
  );
}
