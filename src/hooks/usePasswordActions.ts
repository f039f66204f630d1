import { changePassword, requestPasswordReset, resetPassword } from '../services/api/security';
import { useApi, usePublicApi } from './useApi';

export function useRequestPasswordReset(): (email: string) => Promise<void> {
  const api = usePublicApi();
  return email => requestPasswordReset(api, email);
}

export function useResetPassword(): (token: string, password: string) => Promise<void> {
  const api = usePublicApi();
  return (token, password) => resetPassword(api, { token, password });
}

export function useChangePassword(): (
  currentPassword: string,
  newPassword: string,
) => Promise<void> {
  const api = useApi();
  return (currentPassword, newPassword) => changePassword(api, { currentPassword, newPassword });
}
