import { MapButtons } from '@/core/map/map-buttons';
import { useDrawing, useTools } from '@/features/drawing';
import { LocateChip } from './locate-chip';

/** The map's buttons, with Locate. */
export function HomeMapButtons() {
  return (
    <MapButtons
      camera={useDrawing().camera}
      footTaken={useTools(({ tool }) => tool === 'pointer')}
    >
      <LocateChip />
    </MapButtons>
  );
}
