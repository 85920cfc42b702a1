import { type Answer, type Endpoint, fillPath, type Problem, type Sent } from '@chatpace/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { Failure, offline, REQUEST_TIMEOUT_MS } from './failure';

export type Call = <E extends Endpoint>(endpoint: E, input: Sent<E>, config?: AxiosRequestConfig) => Promise<Answer<E>>;

function toFailure(error: unknown) {
  if (!axios.isAxiosError<{ error?: Problem } | null>(error)) return error;
  const problem = error.response?.data?.error;
  if (problem?.code) return new Failure(problem.code, problem.message);
  // Any other answer is a proxy's or a Wi-Fi portal's, and the server was not reached.
  return error.code === 'ETIMEDOUT' ? new Failure('slow', t('common.slow')) : offline();
}

/** Calls the contract's routes. `onOutcome` hears each failure, and null for each success. */
export function createCall(serverUrl: string, token?: string, onOutcome?: (failure: unknown) => void): Call {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  return async <E extends Endpoint>({ method, path }: E, input: Sent<E>, config?: AxiosRequestConfig) => {
    const { params, query, body } = input as { params?: Record<string, string>; query?: object; body?: object };
    // With no body, axios would call a POST a form, which the server doesn't read.
    const data = method === 'GET' || method === 'DELETE' ? undefined : (body ?? {});
    try {
      const response = await client.request<Answer<E>>({
        method,
        url: fillPath(path, params),
        params: query,
        data,
        ...config,
      });
      onOutcome?.(null);
      return response.data;
    } catch (error) {
      const failure = toFailure(error);
      onOutcome?.(failure);
      throw failure;
    }
  };
}
