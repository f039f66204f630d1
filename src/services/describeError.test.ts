import { ApiError } from './api/apiError';
import { describeError } from './describeError';
import { StoreError } from './store/storeError';

function buildApiError(details: Partial<ConstructorParameters<typeof ApiError>[0]>) {
  return new ApiError({ code: 'error', message: 'Server message', ...details });
}

it.each([
  ['no answer', buildApiError({}), /Check your connection/],
  ['a 503', buildApiError({ status: 503 }), /having trouble/],
  ['a 429', buildApiError({ status: 429, retryAfterSeconds: 61 }), /wait 2 minutes/],
  ['a 429 without Retry-After', buildApiError({ status: 429 }), /wait 1 minute /],
  ['a 404', buildApiError({ status: 404 }), /^Server message$/],
  [
    'an invalid field',
    buildApiError({ status: 422, fields: [{ field: 'email', message: 'Field message' }] }),
    /^Field message$/,
  ],
  ['full storage', new StoreError('write_failed', 'SQLITE_FULL'), /out of space/],
  ['a newer stored format', new StoreError('newer_format', 'Version 2'), /update the app/],
  ['an unexpected error', new TypeError('Internal detail'), /^That didn’t work/],
])('describes %s', (_name, error, expected) => {
  expect(describeError(error)).toMatch(expected);
});
