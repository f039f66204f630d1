import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  disableTwoFactor,
  enableTwoFactor,
  fetchTwoFactorStatus,
  replaceRecoveryCodes,
  startTwoFactorSetup,
} from '../services/api/security';
import type { BothFactors, TwoFactorSetup, TwoFactorStatus } from '../services/api/security';
import { useApi } from './useApi';
import { useAuth, useUser } from './useAuth';

export type { TwoFactorSetup };

const STATUS_QUERY_KEY = ['twoFactor', 'status'];

export function useTwoFactorStatus(): UseQueryResult<TwoFactorStatus> {
  const api = useApi();
  return useQuery({ queryKey: STATUS_QUERY_KEY, queryFn: () => fetchTwoFactorStatus(api) });
}

/** The key is not refetched on return from the authenticator app, and not cached afterwards. */
export function useTwoFactorSetup(): UseQueryResult<TwoFactorSetup> {
  const api = useApi();
  return useQuery({
    queryKey: ['twoFactor', 'setup'],
    queryFn: () => startTwoFactorSetup(api),
    staleTime: Infinity,
    gcTime: 0,
  });
}

interface TwoFactorActions {
  /** Returns the recovery codes. */
  enable(factors: BothFactors): Promise<string[]>;
  replaceCodes(factors: BothFactors): Promise<string[]>;
  disable(factors: BothFactors): Promise<void>;
}

export function useTwoFactorActions(): TwoFactorActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const user = useUser();
  const { setUser } = useAuth();

  function storeStatus(status: TwoFactorStatus): void {
    queryClient.setQueryData(STATUS_QUERY_KEY, status);
    // A failed local write must not lose the recovery codes; the next profile refresh repeats it.
    setUser({ ...user, twoFactorEnabled: status.isEnabled }).catch(() => undefined);
  }

  function storeCodeCount(recoveryCodes: string[]): string[] {
    storeStatus({ isEnabled: true, recoveryCodeCount: recoveryCodes.length });
    return recoveryCodes;
  }

  return {
    enable: factors => enableTwoFactor(api, factors).then(storeCodeCount),
    replaceCodes: factors => replaceRecoveryCodes(api, factors).then(storeCodeCount),
    async disable(factors) {
      await disableTwoFactor(api, factors);
      storeStatus({ isEnabled: false, recoveryCodeCount: 0 });
    },
  };
}
