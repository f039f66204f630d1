import { createContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren } from 'react';
import { Linking } from 'react-native';

import { parseDeepLink } from '../domain/deepLinks';
import type { DeepLink } from '../domain/deepLinks';
import { useRequiredContext } from './useRequiredContext';

interface DeepLinkState {
  link: DeepLink | null;
  dismissLink(): void;
}

const DeepLinkContext = createContext<DeepLinkState | null>(null);

/**
 * Holds the latest link until it is dismissed. It sits above `AuthProvider`, which remounts the
 * navigator: a link survives a session that expires just after launch, and never opens twice.
 */
export function DeepLinkProvider({ children }: PropsWithChildren) {
  const [link, setLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null | undefined): void {
      const parsedLink = url ? parseDeepLink(url) : null;
      if (parsedLink) setLink(parsedLink);
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  const value = useMemo(() => ({ link, dismissLink: () => setLink(null) }), [link]);
  return <DeepLinkContext value={value}>{children}</DeepLinkContext>;
}

export function useDeepLink(): DeepLinkState {
  return useRequiredContext(DeepLinkContext, 'DeepLinkProvider');
}
