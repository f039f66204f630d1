import { deleteAccount } from '../services/api/security';
import { useApi } from './useApi';
import { useAuth } from './useAuth';

/** Deletes the account on the server, then clears this device. */
export function useDeleteAccount(): () => Promise<void> {
  const api = useApi();
  const { clearDeletedAccount } = useAuth();
  return async () => {
    await deleteAccount(api);
    await clearDeletedAccount();
  };
}
