import { createServiceContext } from '@/core/wiring/service-context';
import type { ShareLinks } from '../domain/share-links';

export const [SharingProvider, useShareLinks] =
  createServiceContext<ShareLinks>('Sharing');
