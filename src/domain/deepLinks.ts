export type DeepLink =
  | { name: 'ResetPassword'; params: { token: string } }
  | { name: 'ForgotPassword'; params: undefined };

// Regular expressions, because React Native's `URL` does not parse the host of a custom scheme.
const PATH_PATTERN = /^[^?#]*\/(reset-password|forgot-password)\/?(?:[?#]|$)/;
const TOKEN_PATTERN = /[?&]token=([\w-]+)/;

/** Returns the route that `url` names, or null. A reset link without a token asks for a new one. */
export function parseDeepLink(url: string): DeepLink | null {
  const path = PATH_PATTERN.exec(url)?.[1];
  if (!path) return null;
  const token = TOKEN_PATTERN.exec(url)?.[1];
  return path === 'reset-password' && token
    ? { name: 'ResetPassword', params: { token } }
    : { name: 'ForgotPassword', params: undefined };
}
