import { type Endpoint, endpoints, errorCodes, MEGABYTE, type ReplyOf, urlOf } from '@b2b/domain';
import type { Dispatch } from '@reduxjs/toolkit';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { readPersisted } from '../features/persistence';
import { sessionExpired } from '../features/session';
import { tokensRenewed, tokensSlice, type TokensState } from '../features/tokens';
import type { PickedFile } from '../utils/pickedFile';
import { type ApiError, isRefusal, localError, toApiError } from './apiError';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface Upload {
  file: PickedFile;
  /** Hears the share that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface Call extends Partial<Upload> {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  idempotencyKey?: string;
}

/** Calls an endpoint and checks its reply. What it throws, `toApiError` can read. */
export type Client = <E extends Endpoint>(
  endpoint: E,
  call?: Call,
  options?: Pick<AxiosRequestConfig, 'signal' | 'timeout'>,
) => Promise<ReplyOf<E>>;

interface TokenStore {
  getState: () => { tokens: TokensState };
  dispatch: Dispatch;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The sign-in that a call belongs to. A guest's call has none. */
    sessionId?: string | null;
    isRetry?: boolean;
  }
}

function payloadOf({ body, file, onProgress }: Call): AxiosRequestConfig {
  if (!file) return { data: body };
  const data = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value === undefined) continue;
    data.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  data.append('file', file);
  return {
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}

/** A server that refuses a file halfway drops the connection, which would look like being offline. */
function refuseIfTooLarge({ uploadBytes = Infinity }: Endpoint, { file }: Call): void {
  if (!file || file.size <= uploadBytes) return;
  const [status, message] = errorCodes.body_too_large;
  const details = { megabytes: uploadBytes / MEGABYTE };
  throw { code: 'body_too_large', status, message, details } satisfies ApiError;
}

export function createClient({ getState, dispatch }: TokenStore): Client {
  const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
  const renewals = new Map<string, Promise<void>>();
  const bearer = (): string => `Bearer ${getState().tokens.accessToken}`;

  /** Nothing that one sign-in began may go out as, or come back to, the next. */
  function requireSession(sessionId: string | null | undefined): void {
    if (sessionId === undefined) return;
    if (!sessionId || sessionId !== getState().tokens.sessionId) throw localError('cancelled');
  }

  /** Another browser tab may have moved on, before or during a try, so the disk goes first. */
  async function renew(sessionId: string, tried: string[] = []): Promise<void> {
    const stored = await readPersisted(tokensSlice);
    requireSession(sessionId);
    const refreshToken = [stored, getState().tokens]
      .map(tokens => tokens?.sessionId === sessionId && tokens.refreshToken)
      .find(token => token && !tried.includes(token));
    if (!refreshToken) {
      dispatch(sessionExpired());
      return;
    }
    try {
      const tokens = await client(endpoints.refresh, { body: { refreshToken } });
      requireSession(sessionId);
      dispatch(tokensRenewed(tokens));
    } catch (error) {
      if (toApiError(error).status !== 401 && !isRefusal(error)) throw error;
      await renew(sessionId, [...tried, refreshToken]);
    }
  }

  function sharedRenewal(sessionId: string): Promise<void> {
    const renewal =
      renewals.get(sessionId) ?? renew(sessionId).finally(() => renewals.delete(sessionId));
    renewals.set(sessionId, renewal);
    return renewal;
  }

  http.interceptors.request.use(config => {
    requireSession(config.sessionId);
    if (config.sessionId) config.headers.Authorization = bearer();
    return config;
  });

  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    const { config, response } = error;
    if (response?.status !== 401 || !config?.sessionId || config.isRetry) throw error;
    if (config.headers.Authorization === bearer()) await sharedRenewal(config.sessionId);
    return http.request({ ...config, isRetry: true });
  });

  const client: Client = async (endpoint, call = {}, options = {}) => {
    refuseIfTooLarge(endpoint, call);
    const sessionId = endpoint.access === 'guest' ? undefined : getState().tokens.sessionId;
    const { data } = await http
      .request({
        method: endpoint.method,
        url: urlOf(endpoint, call),
        headers: { 'Idempotency-Key': call.idempotencyKey },
        sessionId,
        ...payloadOf(call),
        ...options,
      })
      .finally(() => requireSession(sessionId));
    return endpoint.reply.parse(data) as ReplyOf<typeof endpoint>;
  };
  return client;
}
