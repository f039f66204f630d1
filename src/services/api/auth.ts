import type { ApiClient, ApiSchemas } from './client';

export type SignUpRequest = ApiSchemas['SignUpRequest'];
export type SignInRequest = ApiSchemas['SignInRequest'];
export type VerifyTwoFactorRequest = ApiSchemas['VerifyTwoFactorRequest'];
export type SignedInResponse = ApiSchemas['SignedInResponse'];

export function createAccount(api: ApiClient, body: SignUpRequest): Promise<SignedInResponse> {
  return api.post('/auth/signup', { body });
}

export function createSession(
  api: ApiClient,
  body: SignInRequest,
): Promise<SignedInResponse | ApiSchemas['TwoFactorChallenge']> {
  return api.post('/auth/signin', { body });
}

export function answerChallenge(
  api: ApiClient,
  body: VerifyTwoFactorRequest,
): Promise<SignedInResponse> {
  return api.post('/auth/2fa/verify', { body });
}

export function revokeCurrentSession(api: ApiClient): Promise<void> {
  return api.post('/auth/signout');
}
