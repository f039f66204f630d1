import { useAuthContext, useUserSession } from '../contexts/AuthContext';
import type { ApiClient } from '../services/api/client';

export { ApiError } from '../services/api/apiError';
export { describeError } from '../services/describeError';

/** The signed-in user's client. */
export function useApi(): ApiClient {
  return useUserSession().api;
}

/** A client that sends no token. It also works while signed out. */
export function usePublicApi(): ApiClient {
  return useAuthContext().manager.publicApi;
}
