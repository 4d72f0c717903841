import { TRAVEL_MODES, type TravelMode } from '@route-distance/contract';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { Sheet } from '@/core/ui/sheet';
import { SpeedField } from './speed-field';

const MODES = TRAVEL_MODES.map((value) => ({
  value,
  label: strings.common.travelModes[value],
}));

interface SpeedSheetProps {
  mode: TravelMode;
  onModeChange(mode: TravelMode): void;
  onClose(): void;
}

/** Sets the open tab's travel mode and the profile's speed for it. */
export function SpeedSheet({ mode, onModeChange, onClose }: SpeedSheetProps) {
  return (
    <Sheet title={strings.effort.speedTitle} onClose={onClose}>
      <Segmented
        label={strings.effort.travelMode}
        options={MODES}
        value={mode}
        onChange={onModeChange}
      />
      <SpeedField key={mode} mode={mode} />
      <Label type="footnote" color={colors.secondaryText}>
        {strings.effort.speedNote}
      </Label>
    </Sheet>
  );
}
