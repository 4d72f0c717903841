import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '@/core/strings';
import { colors } from '@/core/theme';
import { Chip } from '@/core/ui/chip';
import { LocateIcon } from '@/core/ui/icons';
import { useMapCentring } from './map-centring-context';

function Spinner() {
  return (
    <ActivityIndicator aria-label={strings.home.locating} color={colors.text} />
  );
}

export function LocateChip() {
  const { state, run } = useMapCentring().locate;
  const { locating } = useStore(state);
  return (
    <Chip
      icon={locating ? Spinner : LocateIcon}
      label={strings.home.locate}
      aria-busy={locating}
      onPress={run}
    />
  );
}
