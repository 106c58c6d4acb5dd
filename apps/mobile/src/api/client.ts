/** The axios client that every resource shares. */
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { BackendError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

export function createClient(baseUrl: string): AxiosInstance {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, ({ config, response }: AxiosError) => {
    // A response that is cut off part-way has status 0 or 200.
    const status = response && response.status >= 300 ? response.status : null;
    throw new BackendError(`${config?.method?.toUpperCase()} ${config?.url}`, status);
  });
  return client;
}

export function getAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
