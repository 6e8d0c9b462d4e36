import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Queries read local storage, which only this app writes: they never go stale or wait for a network.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
