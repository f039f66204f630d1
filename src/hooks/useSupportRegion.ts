import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { usePlatform } from '../contexts/PlatformContext';
import { readContent, writeContent } from '../services/content/contentStorage';
import { useAuth } from './useAuth';

const CHOICE_ENTRY = {
  key: 'supportRegion:v1',
  schema: z.object({ region: z.string(), defaultRegion: z.string() }),
};
const QUERY_KEY = ['content', CHOICE_ENTRY.key];

interface SupportRegion {
  region: string;
  setRegion(region: string): void;
}

/**
 * The default is the profile's region, or the device's while signed out. A region chosen on the
 * sheet applies for as long as that default stays the same.
 */
export function useSupportRegion(): SupportRegion {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const defaultRegion = useAuth().user?.region ?? platform.locale.getRegion();
  const { data: choice } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readContent(platform, CHOICE_ENTRY),
    staleTime: Infinity,
  });
  return {
    region: choice?.defaultRegion === defaultRegion ? choice.region : defaultRegion,
    setRegion(region) {
      queryClient.setQueryData(QUERY_KEY, { region, defaultRegion });
      void writeContent(platform, CHOICE_ENTRY, { region, defaultRegion });
    },
  };
}
