import { createServiceContext } from '@/core/wiring/service-context';
import type { PanelStore } from '../domain/panel-store';

export const [PanelsProvider, usePanels] =
  createServiceContext<PanelStore>('Panels');
