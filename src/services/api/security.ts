import type { ApiClient, ApiSchemas } from './client';

export type Device = ApiSchemas['SessionResponse'];
export type BothFactors = ApiSchemas['BothFactorsRequest'];
export type TwoFactorSetup = ApiSchemas['TwoFactorSetup'];
export type TwoFactorStatus = ApiSchemas['TwoFactorStatus'];

export function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  return api.post('/auth/forgot', { body: { email } });
}

export function resetPassword(
  api: ApiClient,
  body: ApiSchemas['ResetPasswordRequest'],
): Promise<void> {
  return api.post('/auth/reset', { body });
}

export function changePassword(
  api: ApiClient,
  body: ApiSchemas['ChangePasswordRequest'],
): Promise<void> {
  return api.post('/auth/password', { body });
}

export async function fetchDevices(api: ApiClient): Promise<Device[]> {
  return (await api.get('/auth/sessions')).sessions;
}

export function revokeSession(api: ApiClient, id: string): Promise<void> {
  return api.delete('/auth/sessions/{id}', { path: { id } });
}

export function revokeOtherSessions(api: ApiClient): Promise<void> {
  return api.delete('/auth/sessions');
}

export function fetchTwoFactorStatus(api: ApiClient): Promise<TwoFactorStatus> {
  return api.get('/auth/2fa');
}

/** Returns the same key until `enableTwoFactor` confirms it. */
export function startTwoFactorSetup(api: ApiClient): Promise<TwoFactorSetup> {
  return api.post('/auth/2fa/setup');
}

/** Returns the recovery codes. */
export async function enableTwoFactor(api: ApiClient, body: BothFactors): Promise<string[]> {
  return (await api.post('/auth/2fa/enable', { body })).recoveryCodes;
}

export async function replaceRecoveryCodes(api: ApiClient, body: BothFactors): Promise<string[]> {
  return (await api.post('/auth/2fa/recovery-codes', { body })).recoveryCodes;
}

export function disableTwoFactor(api: ApiClient, body: BothFactors): Promise<void> {
  return api.post('/auth/2fa/disable', { body });
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.delete('/account');
}
