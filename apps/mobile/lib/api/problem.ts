import type { ApiErrorBody, ApiErrorCode } from '@tolotra/shared';
import { type AxiosResponse, isAxiosError } from 'axios';

export type ApiProblem =
  | { kind: 'offline' }
  | {
      kind: 'refused';
      status: number;
      code: ApiErrorCode;
      attemptsLeft?: number;
      retryAfterSeconds?: number;
    };

export function readRetryAfter(response: AxiosResponse): number | undefined {
  const header = String(response.headers['retry-after']);
  return /^\d+$/.test(header) ? Number(header) : undefined;
}

/** Whatever is not our server's own refusal counts as offline: the request may be sent again. */
export function toProblem(error: unknown): ApiProblem {
  if (!isAxiosError<Partial<ApiErrorBody> | null>(error) || !error.response) {
    return { kind: 'offline' };
  }
  const { status, data } = error.response;
  return {
    kind: 'refused',
    status,
    code: data?.code ?? 'internal_error',
    attemptsLeft: data?.attemptsLeft,
    retryAfterSeconds: readRetryAfter(error.response),
  };
}

/** Whether the same request could succeed later. */
export function isPassing(problem: ApiProblem): boolean {
  return problem.kind === 'offline' || problem.status >= 500 || [408, 429].includes(problem.status);
}

export function isRefusedWith(error: unknown, status: number): boolean {
  const problem = toProblem(error);
  return problem.kind === 'refused' && problem.status === status;
}
