import { createServiceContext } from '@/core/wiring/service-context';
import type { LocateCommand } from '../domain/locate-command';
import type { OpeningView } from '../domain/opening-view';

export const [MapCentringProvider, useMapCentring] = createServiceContext<{
  openingView: OpeningView;
  locate: LocateCommand;
}>('MapCentring');
