export interface FieldError {
  /** A dotted path into the request, such as `email` or `records.3.mood`. */
  field: string;
  message: string;
}

/** No answer, a timeout, or an answer that is not the API's, such as a proxy's HTML page. */
export const UNREACHABLE_CODE = 'unreachable';

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  fields?: FieldError[];
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** Null when the API did not answer. */
  readonly status: number | null;
  readonly fields: FieldError[];
  readonly retryAfterSeconds: number | null;

  constructor({ code, message, status, fields, retryAfterSeconds }: ApiErrorDetails) {
    super(message);
    this.code = code;
    this.status = status ?? null;
    this.fields = fields ?? [];
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status >= 500 || [408, 409, 429].includes(this.status);
  }

  /** Whether the API refused the request's content, as opposed to its sender or timing. */
  get isInvalidInput(): boolean {
    return this.status !== null && [400, 413, 415, 422].includes(this.status);
  }

  /** The API's explanation, without a field path. */
  get reason(): string {
    return this.fields[0]?.message ?? this.message;
  }
}
