import type { ApiClient, ApiSchemas } from './client';

export type User = ApiSchemas['UserResponse'];
export type ProfileUpdate = ApiSchemas['ProfileUpdate'];

export function fetchProfile(api: ApiClient): Promise<User> {
  return api.get('/account');
}

export function patchProfile(api: ApiClient, body: ProfileUpdate): Promise<User> {
  return api.patch('/account', { body });
}
