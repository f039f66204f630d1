import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import { ApiError, UNREACHABLE_CODE } from './apiError';
import type { components, paths } from './schema.generated';

const DEFAULT_TIMEOUT_MS = 10_000;

export type ApiSchemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<Verb extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<Verb, object> ? Path : never;
}[keyof paths];

type ContentOf<Message> = Message extends { content: infer Content }
  ? Content extends { 'application/json': infer Json }
    ? Json
    : FormData
  : void;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type RequestOptions<Operation> = { timeoutMs?: number } & (Operation extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('query' | 'path')>
  : never) &
  (Operation extends { requestBody: infer Body } ? { body: ContentOf<Body> } : { body?: never });

type Call<Verb extends Method> = <Path extends PathWith<Verb>>(
  path: Path,
  ...options: object extends RequestOptions<paths[Path][Verb]>
    ? [RequestOptions<paths[Path][Verb]>?]
    : [RequestOptions<paths[Path][Verb]>]
) => Promise<ResponseBody<paths[Path][Verb]>>;

/** Each call resolves to the response body, or rejects with an `ApiError`. */
export type ApiClient = { [Verb in Method]: Call<Verb> };

export type SessionEndCode = 'session_expired' | 'account_deleted';

export interface ApiClientOptions {
  baseUrl: string;
  /** Without a token, requests carry no credentials. */
  token?: string;
  onSessionEnd?(code: SessionEndCode): void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  timeoutMs?: number;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});

function readBody(response: AxiosResponse<unknown>): unknown {
  const { status, data, headers } = response;
  if (status < 300 && (status === 204 || typeof data === 'object')) return data;
  const errorBody = errorBodySchema.safeParse(data).data;
  if (!errorBody) {
    const message = `Response with status ${status} is not in the API's format`;
    throw new ApiError({ code: UNREACHABLE_CODE, message });
  }
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  throw new ApiError({ ...errorBody, status, retryAfterSeconds });
}

export function createApiClient({ baseUrl, token, onSessionEnd }: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  async function sendRequest(method: Method, path: string, options: UntypedOptions = {}) {
    const response = await http
      .request({
        method,
        url: path.replace(/\{(\w+)\}/g, (_, name: string) =>
          encodeURIComponent(String(options.path?.[name])),
        ),
        params: options.query,
        data: options.body,
        // React Native adds the boundary only to this type, and axios does not set it there.
        headers: options.body instanceof FormData ? { 'Content-Type': 'multipart/form-data' } : {},
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      })
      .catch((error: Error) => {
        // The axios error is not kept as the cause: it holds the token and the request body.
        throw new ApiError({ code: UNREACHABLE_CODE, message: error.message });
      });
    try {
      return readBody(response);
    } catch (error) {
      const code = error instanceof ApiError ? error.code : null;
      if (code === 'session_expired' || code === 'account_deleted') onSessionEnd?.(code);
      throw error;
    }
  }

  const bindMethod = (method: Method) => (path: string, options?: UntypedOptions) =>
    sendRequest(method, path, options);

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as ApiClient;
}
