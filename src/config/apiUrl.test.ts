import { parseApiUrl } from './apiUrl';

describe('parseApiUrl', () => {
  it('defaults to the local server in a debug build', () => {
    expect(parseApiUrl(undefined, true)).toBe('http://localhost:8000');
  });

  it('removes surrounding whitespace and trailing slashes', () => {
    expect(parseApiUrl(' https://example.com/api/\r', false)).toBe('https://example.com/api');
  });

  it('refuses an address without a scheme', () => {
    expect(() => parseApiUrl('example.com', true)).toThrow('must start with http:// or https://');
  });

  it.each([undefined, 'http://example.com'])('refuses %s in a release build', setting => {
    expect(() => parseApiUrl(setting, false)).toThrow('must start with https://');
  });
});
