const DEVELOPMENT_API_URL = 'http://localhost:8000';

/**
 * Validates the `API_URL` setting and removes trailing slashes. A debug build accepts http and has
 * a default; a release build needs an https URL.
 */
export function parseApiUrl(setting: string | undefined, isDebugBuild: boolean): string {
  const apiUrl = setting?.trim().replace(/\/+$/, '') ?? '';
  if (isDebugBuild && apiUrl === '') return DEVELOPMENT_API_URL;

  const pattern = isDebugBuild ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!pattern.test(apiUrl)) {
    const schemes = isDebugBuild ? 'http:// or https://' : 'https://';
    throw new Error(`API_URL in .env must start with ${schemes}, but is "${apiUrl}"`);
  }
  return apiUrl;
}
