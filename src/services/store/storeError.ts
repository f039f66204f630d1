export type StoreErrorCode = 'write_failed' | 'unreadable' | 'newer_format' | 'closed';

export class StoreError extends Error {
  override readonly name = 'StoreError';

  constructor(
    readonly code: StoreErrorCode,
    message: string,
    readonly cause?: unknown,
  ) {
    super(message);
  }
}
