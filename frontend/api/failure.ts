import { errorBodySchema, type ErrorCode } from '@art-inventory/core';
import { isAxiosError, isCancel } from 'axios';

/** `unreachable` also covers answers that are not the server's: a proxy's error, a Wi-Fi portal. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout' | 'cancelled';

export class CallFailure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly retryAfterMs?: number,
  ) {
    super(code);
    this.name = 'CallFailure';
  }

  /** Whether the same call may well succeed later. */
  get isPassing(): boolean {
    return PASSING.includes(this.code) || this.retryAfterMs !== undefined;
  }
}

const PASSING: FailureCode[] = ['unreachable', 'timeout', 'cancelled', 'unauthenticated', 'rate_limited'];

/** Errors of a call for a file arrive as bytes. */
function bodyOf(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || ArrayBuffer.isView(data))) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data as ArrayBuffer));
  } catch {
    return undefined;
  }
}

export function failureOf(error: unknown): CallFailure {
  if (isCancel(error)) return new CallFailure('cancelled');
  if (!isAxiosError(error)) return new CallFailure('unreachable');
  if (error.code === 'ETIMEDOUT') return new CallFailure('timeout');
  const code = errorBodySchema.safeParse(bodyOf(error.response?.data)).data?.error.code;
  // A proxy in front of the server may have a lower size limit of its own.
  if (!code) return new CallFailure(error.response?.status === 413 ? 'too_large' : 'unreachable');
  const seconds = Number(error.response?.headers['retry-after'] ?? NaN);
  return new CallFailure(code, Number.isFinite(seconds) ? seconds * 1000 : undefined);
}
