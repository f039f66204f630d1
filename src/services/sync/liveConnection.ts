import { z } from 'zod';

import { parseJson } from '../store/parseJson';
import { computeBackoffMs } from './backoff';

const SESSION_ENDED_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;

export const LIVE_TOPICS = [
  'checkins',
  'notes',
  'habits',
  'habitlogs',
  'audio',
  'friends',
  'account',
  'export',
] as const;

export type LiveTopic = (typeof LIVE_TOPICS)[number];

const messageSchema = z.union([
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), topic: z.enum(LIVE_TOPICS) }),
]);

/** The server's WebSocket, which only names what changed. It reconnects until `disconnect`. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private isAwaitingMessage = false;

  constructor(
    private readonly apiUrl: string,
    private readonly token: string,
    private readonly onTopic: (topic: LiveTopic) => void,
  ) {}

  connect(): void {
    if (this.socket) return;
    clearTimeout(this.reconnectTimer);
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    this.socket = socket;
    this.isAwaitingMessage = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = event => this.handleMessage(String(event.data));
    // A close event follows every error, and handles it.
    socket.onerror = () => undefined;
    socket.onclose = event => this.handleClose(event.code);
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.heartbeatTimer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** A connection that a mobile network dropped gives no close event, only silence. */
  private checkHeartbeat(): void {
    if (this.isAwaitingMessage) {
      this.handleClose();
    } else {
      this.isAwaitingMessage = true;
      this.socket?.send(JSON.stringify({ type: 'ping' }));
    }
  }

  private handleMessage(text: string): void {
    this.isAwaitingMessage = false;
    const message = parseJson(text, messageSchema);
    if (message?.type === 'changed') this.onTopic(message.topic);
    if (message?.type === 'ready') {
      this.failureCount = 0;
      // Any topic may have changed while there was no connection.
      for (const topic of LIVE_TOPICS) this.onTopic(topic);
    }
  }

  private handleClose(code?: number): void {
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), computeBackoffMs(this.failureCount));
    // The answer to the next HTTP request says whether the session expired or the account is gone.
    if (code === SESSION_ENDED_CLOSE_CODE) this.onTopic('account');
  }
}
