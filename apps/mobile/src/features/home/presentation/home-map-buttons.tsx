import { MapButtons } from '@/core/map/map-buttons';
import { strings } from '@/core/strings';
import { Chip } from '@/core/ui/chip';
import { LocateIcon } from '@/core/ui/icons';
import { useDrawing, useTools } from '@/features/drawing';
import { useViews } from './views-context';

/** The map's buttons, with Locate. */
export function HomeMapButtons() {
  return (
    <MapButtons
      camera={useDrawing().camera}
      footTaken={useTools(({ tool }) => tool === 'pointer')}
    >
      <Chip
        icon={LocateIcon}
        label={strings.home.locate}
        onPress={useViews().locate}
      />
    </MapButtons>
  );
}
