/** React Query's settings for server state. */
import { QueryClient } from '@tanstack/react-query';

/** An offline request fails at once instead of pausing, and nothing is cached past its screen. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
  });
}
