import { LOOPBACK_HOST } from '../ports';

interface NetworkSettings {
  /** The address that the API and Metro bind. */
  bindHost: string;
  /** The host in links that the server generates. */
  publicHost: string;
  serverEnvironment: NodeJS.ProcessEnv;
}

/** Returns loopback settings, or with `lanHost` the settings that let a physical phone connect. */
export function getNetworkSettings(lanHost: string | undefined): NetworkSettings {
  if (!lanHost) return { bindHost: LOOPBACK_HOST, publicHost: 'localhost', serverEnvironment: {} };
  if (!/^[a-z\d.-]+$/i.test(lanHost)) {
    throw new Error(`LAN_HOST must be an IPv4 address or a host name, but is "${lanHost}".`);
  }
  return {
    bindHost: '0.0.0.0',
    publicHost: lanHost,
    serverEnvironment: { APP_LINK_BASE: 'evenday://' },
  };
}
