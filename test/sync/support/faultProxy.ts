import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../../../dev/ports';

export type Fault =
  /** The request never reaches the server. */
  | 'dropRequest'
  /** The server handles the request, and its response never arrives. */
  | 'dropResponse'
  | { status: number; body: string; headers?: Record<string, string> };

export interface FaultProxy {
  url: string;
  /** The method and URL of each HTTP request so far, such as `PUT /notes`. */
  requestLog: string[];
  /** Chooses each request's fault. A pending promise holds the request back. */
  selectFault(requestLine: string): Fault | null | Promise<Fault | null>;
  dropWebSockets(): void;
  stop(): Promise<void>;
}

export const HTML_RESPONSE = { body: '<html><body>Sign in to this network</body></html>' };

function serializeRequestHead({ method, url, headers }: IncomingMessage): string {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}`);
  return [`${method} ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n');
}

/** Starts a loopback proxy in front of the test server at `apiUrl`. */
export async function startFaultProxy(apiUrl: string): Promise<FaultProxy> {
  const target = { host: LOOPBACK_HOST, port: Number(new URL(apiUrl).port) };
  const webSockets = new Set<{ destroy(): void }>();

  const server = createServer((request, response) => {
    const { method, url: path, headers } = request;
    proxy.requestLog.push(`${method} ${path}`);
    void Promise.resolve(proxy.selectFault(`${method} ${path}`)).then(fault => {
      if (fault === 'dropRequest') {
        response.destroy();
      } else if (fault && fault !== 'dropResponse') {
        request.resume();
        response.writeHead(fault.status, fault.headers).end(fault.body);
      } else {
        const upstream = sendRequest({ ...target, method, path, headers }, upstreamResponse => {
          if (fault) {
            upstreamResponse.resume().on('end', () => response.destroy());
          } else {
            upstreamResponse.pipe(
              response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers),
            );
          }
        });
        request.pipe(upstream).on('error', () => response.destroy());
      }
    });
  });

  server.on('upgrade', (request, socket) => {
    const upstream = connect(target);
    upstream.write(serializeRequestHead(request));
    webSockets.add(socket);
    pipeline(socket, upstream, socket, () => webSockets.delete(socket));
  });

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const proxy: FaultProxy = {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    requestLog: [],
    selectFault: () => null,
    dropWebSockets: () => webSockets.forEach(socket => socket.destroy()),
    async stop() {
      proxy.dropWebSockets();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return proxy;
}
