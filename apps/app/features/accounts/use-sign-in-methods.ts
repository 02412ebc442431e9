import { useQuery } from '@tanstack/react-query';
import { useClient } from '@/data/client';

/** Until the server answers, or if it cannot, the usual ways are offered. */
export function useSignInMethods() {
  const { api } = useClient();
  const { data } = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => api.call('signInMethods', {}),
    staleTime: Infinity,
    retry: 3,
    refetchOnReconnect: true,
  });
  return data ?? { passwordSignUp: true };
}
