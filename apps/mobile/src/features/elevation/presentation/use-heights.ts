import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsOffline } from '@/core/http/online';
import { createServiceContext } from '@/core/wiring/service-context';
import type { FindHeights } from '../domain/heights';
import type { Samples } from '../domain/samples';

const [ElevationProvider, useElevation] = createServiceContext<{
  findHeights: FindHeights;
}>('Elevation');
export { ElevationProvider };

export function useHeights(samples: Samples | undefined) {
  const { findHeights } = useElevation();
  const offline = useIsOffline();
  const { data, error, refetch } = useQuery({
    queryKey: ['heights', samples?.hash],
    queryFn: samples ? () => findHeights(samples) : skipToken,
  });
  return { ground: data, error, offline, retry: () => void refetch() };
}
