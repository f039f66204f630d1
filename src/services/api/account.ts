import { ApiError } from './apiError';
import type { ApiClient, ApiSchemas } from './client';

export type User = ApiSchemas['UserResponse'];
export type ProfileUpdate = ApiSchemas['ProfileUpdate'];

export function fetchProfile(api: ApiClient): Promise<User> {
  return api.get('/account');
}

export function patchProfile(api: ApiClient, body: ProfileUpdate): Promise<User> {
  return api.patch('/account', { body });
}

/** The API also answers this for a token whose session has ended. */
export function isAccountDeleted(api: ApiClient): Promise<boolean> {
  return fetchProfile(api).then(
    () => false,
    (error: unknown) => error instanceof ApiError && error.code === 'account_deleted',
  );
}
