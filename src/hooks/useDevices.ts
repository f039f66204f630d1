import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { fetchDevices, revokeOtherSessions, revokeSession } from '../services/api/security';
import type { Device } from '../services/api/security';
import { useApi } from './useApi';

export type { Device };

export type SignOutTarget = Device | 'otherDevices';

const QUERY_KEY = ['devices'];

export function useDevices(): UseQueryResult<Device[]> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchDevices(api) });
}

export function useDeviceSignOut(): UseMutationResult<void, Error, SignOutTarget> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: target =>
      target === 'otherDevices' ? revokeOtherSessions(api) : revokeSession(api, target.id),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
