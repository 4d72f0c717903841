import { TRAVEL_MODES, type TravelMode } from '@route-distance/contract';
import { formatDistance } from '@/core/format/distance';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { Sheet } from '@/core/ui/sheet';
import { SpeedField } from './speed-field';
import { useEffortDescriber } from './use-effort-describer';

const MODES = TRAVEL_MODES.map((value) => ({
  value,
  label: strings.common.travelModes[value],
}));

interface SpeedSheetProps {
  mode: TravelMode;
  /** The open route's length, if it has one. */
  distanceM: number | undefined;
  onModeChange(mode: TravelMode): void;
  onClose(): void;
}

/** Sets the open tab's travel mode and the profile's speed for it. */
export function SpeedSheet({
  mode,
  distanceM,
  onModeChange,
  onClose,
}: SpeedSheetProps) {
  const describe = useEffortDescriber();
  return (
    <Sheet low title={strings.effort.speedTitle} onClose={onClose}>
      {distanceM !== undefined && (
        <Label
          testID="effort"
          type="headline"
          figures
        >{`${formatDistance(distanceM)} · ${describe({ distanceM, mode })}`}</Label>
      )}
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
