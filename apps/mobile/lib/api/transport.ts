import { API_MARK_HEADER } from '@tolotra/shared';
import axios, { type AxiosInstance, type AxiosResponse, isAxiosError, isCancel } from 'axios';
import { SERVER_ADDRESS } from './address';
import { noteConnection } from './connection';

const REQUEST_LIMIT_MS = 10_000;

function isFromOurServer(response: AxiosResponse | undefined): boolean {
  return response?.headers[API_MARK_HEADER] !== undefined;
}

/** The error has no `response`, so nobody can mistake a Wi-Fi portal's status for our server's. */
function failUnanswered(cause?: unknown): never {
  noteConnection(false);
  throw new Error('The server did not answer', { cause });
}

export function createTransport(): AxiosInstance {
  const transport = axios.create({
    baseURL: SERVER_ADDRESS ?? undefined,
    timeout: REQUEST_LIMIT_MS,
  });
  transport.interceptors.response.use(
    (response) => {
      if (!isFromOurServer(response)) failUnanswered();
      noteConnection(true);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      if (!isFromOurServer(error.response)) failUnanswered(error.code);
      noteConnection(true);
      throw error;
    },
  );
  return transport;
}

/** For `/auth/*` and `/health`: it sends no token, and a 401 starts no refresh. */
export const publicApi = createTransport();
