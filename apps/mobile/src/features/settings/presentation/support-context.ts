import { createServiceContext } from '@/core/wiring/service-context';
import type { Support } from '../domain/support';

export const [SettingsProvider, useSupport] =
  createServiceContext<Support>('Settings');
