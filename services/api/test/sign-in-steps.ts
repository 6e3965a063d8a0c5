import type { ApiClient, Reply } from './api-client.ts';

export function otherThan(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

/** A reply in a few words, such as `401 wrong_code 4` or `429 resend_too_soon 60`. */
export function gist({ status, body, headers }: Reply<any>): string {
  const wait = status === 429 ? headers.get('retry-after') : undefined;
  return [status, body?.code, body?.attemptsLeft, wait].filter((part) => part).join(' ');
}

export function tally(replies: Reply<any>[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function inParallel<Result>(count: number, task: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}

export function signInSteps(api: ApiClient) {
  return {
    request: (phone: string, language?: string) =>
      api.post('/auth/request-code', { phone, language }),
    verify: (phone: string, code: string, requestId?: string) =>
      api.post('/auth/verify', { phone, code, requestId }),
    refresh: (refreshToken: string) => api.post('/auth/refresh', { refreshToken }),
    signOut: (refreshToken: string) => api.post('/auth/sign-out', { refreshToken }),
  };
}
