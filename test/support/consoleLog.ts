import type { BrowserContext } from '@playwright/test';

/** Chromium itself logs these for a 4xx response or a lost connection; the app cannot prevent it. */
const NETWORK_FAILURE_PATTERNS = [/^Failed to load resource: /, /^WebSocket connection to /];

/** Collects the console errors, console warnings and uncaught exceptions of a test's devices. */
export class ConsoleLog {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...NETWORK_FAILURE_PATTERNS];

  watchContext(context: BrowserContext): void {
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) this.messages.push(message.text());
    });
    context.on('weberror', event => this.messages.push(event.error().stack ?? `${event.error()}`));
  }

  /** For a test that provokes an error on purpose. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages(): string[] {
    return this.messages.filter(text => !this.allowedPatterns.some(pattern => pattern.test(text)));
  }
}
