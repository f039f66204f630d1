import { formatCount } from '../domain/text';
import { ApiError } from './api/apiError';
import { StoreError, type StoreErrorCode } from './store/storeError';

const GENERIC_MESSAGE = 'That didn’t work this time. Please try again.';

const STORE_MESSAGES: Record<StoreErrorCode, string> = {
  write_failed:
    'That couldn’t be saved. Your phone may be out of space: free some up, then try again.',
  unreadable:
    'Part of your journal on this phone couldn’t be read. Evenday will restore it from your backup once you’re online.',
  newer_format: 'This journal was saved by a newer version of Evenday. Please update the app.',
  closed: 'Please sign in again to continue.',
};

function describeApiError(error: ApiError): string {
  if (error.status === null) {
    return 'We couldn’t reach Evenday. Check your connection and try again.';
  }
  if (error.status >= 500) return 'Evenday is having trouble right now. Please try again shortly.';
  if (error.status === 429) {
    const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    return `That’s a lot of tries. Please wait ${formatCount(minuteCount, 'minute')} and try again.`;
  }
  return error.reason;
}

/** Returns a sentence for the user about a failed request, read or save. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeApiError(error);
  if (error instanceof StoreError) return STORE_MESSAGES[error.code];
  return GENERIC_MESSAGE;
}
