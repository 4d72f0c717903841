import { createServiceContext } from '@/core/wiring/service-context';
import type { Views } from '../domain/views';

export const [ViewsProvider, useViews] = createServiceContext<Views>('Views');
