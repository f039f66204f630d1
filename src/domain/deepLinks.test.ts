import { parseDeepLink } from './deepLinks';

test.each([
  'evenday://reset-password?token=aB3_-x',
  'evenday://reset-password/?source=mail&token=aB3_-x#top',
  'http://localhost:5173/reset-password?token=aB3_-x',
])('%s opens the reset screen with its token', url => {
  expect(parseDeepLink(url)).toEqual({ name: 'ResetPassword', params: { token: 'aB3_-x' } });
});

test.each(['evenday://forgot-password', 'evenday://reset-password?token='])(
  '%s asks for a new link',
  url => {
    expect(parseDeepLink(url)?.name).toBe('ForgotPassword');
  },
);

test.each(['evenday://', 'evenday://reset-passwords', 'evenday://today?next=/forgot-password'])(
  '%s opens nothing',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
