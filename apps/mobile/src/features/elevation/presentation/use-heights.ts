import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCore } from '@/core/wiring/core-services';
import { createServiceContext } from '@/core/wiring/service-context';
import type { FindHeights } from '../domain/heights';
import type { Samples } from '../domain/samples';

const [ElevationProvider, useElevation] = createServiceContext<{
  findHeights: FindHeights;
}>('Elevation');
export { ElevationProvider };

/** A route's heights. They are asked for again when the connection returns. */
export function useHeights(samples: Samples | undefined) {
  const { findHeights } = useElevation();
  const { connection } = useCore();
  const offline = useStore(connection, (state) => state.offline);
  const { data, error, refetch } = useQuery({
    queryKey: ['heights', samples?.hash],
    queryFn: samples ? () => findHeights(samples) : skipToken,
  });
  useEffect(() => {
    if (error) return connection.subscribe((now) => now.offline || refetch());
  }, [connection, error, refetch]);
  return { ground: data, error, offline, retry: () => void refetch() };
}
