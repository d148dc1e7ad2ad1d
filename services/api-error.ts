import type { AxiosResponse } from 'axios';

import type { ErrorBody, ErrorCode } from '@/types/generated';

/**
 * `network_unavailable`: no response arrived, so the server may or may not have acted.
 * `unexpected_response`: the body is not the API's error format, as with a proxy's error page.
 */
export type ApiErrorCode = ErrorCode | 'network_unavailable' | 'unexpected_response';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  status?: number;
  field?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly field?: string;
  readonly retryAfterSeconds?: number;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.code = details.code;
    this.status = details.status;
    this.field = details.field;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later: it got no response, or a 5xx status. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}

export function createResponseError({ data, headers, status }: AxiosResponse<unknown>): ApiError {
  const body = parseErrorBody(data);
  return new ApiError({
    code: body?.code ?? 'unexpected_response',
    message: body?.message ?? `request failed with status ${status}`,
    field: body?.field,
    status,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}

function parseErrorBody(data: unknown): Partial<ErrorBody> | null {
  if (typeof data !== 'object' || data === null) return null;
  if (!('byteLength' in data)) return data;
  // A download requests bytes, so its error body arrives as bytes too.
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) as Partial<ErrorBody>;
  } catch {
    return null;
  }
}
