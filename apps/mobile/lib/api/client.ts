import { type InternalAxiosRequestConfig, isAxiosError } from 'axios';
import { type Grant, heldCredentials } from '@/lib/auth/credentials';
import { renewAccess, requireGrant } from '@/lib/auth/token-refresh';
import { createTransport } from './transport';

interface SignedRequest extends InternalAxiosRequestConfig {
  sentWith?: Grant;
  isSecondTry?: boolean;
}

/** For the signed-in user's requests. Each belongs to one sign-in, and fails if that one ends. */
export const api = createTransport();

function sign(request: SignedRequest): SignedRequest {
  const grant = requireGrant((request.sentWith ?? heldCredentials().grant)?.signInId);
  request.sentWith = grant;
  request.headers.Authorization = `Bearer ${grant.accessToken}`;
  return request;
}

async function retryOnceIfRefused(error: unknown): Promise<unknown> {
  if (!isAxiosError(error) || !error.response) throw error;
  const request: SignedRequest = error.response.config;
  requireGrant(request.sentWith?.signInId);
  if (error.response.status !== 401 || request.isSecondTry || !request.sentWith) throw error;

  await renewAccess(request.sentWith);
  const secondTry: SignedRequest = { ...request, isSecondTry: true };
  return api.request(secondTry);
}

// Synchronous, so that the request is bound to whoever is signed in at the moment of the call.
api.interceptors.request.use(sign, null, { synchronous: true });

api.interceptors.response.use((response) => {
  const request: SignedRequest = response.config;
  requireGrant(request.sentWith?.signInId);
  return response;
}, retryOnceIfRefused);
