import { useStore } from 'zustand';
import { strings } from '../strings';
import { colors } from '../theme';
import { Dialog } from '../ui/dialog';
import { Label } from '../ui/label';
import { useCore } from '../wiring/core-services';

/** Who made the map's data, and the open work that the app is built on. */
export function CreditsDialog({ onClose }: { onClose(): void }) {
  const credit = useStore(
    useCore().serverConfig,
    ({ config }) => config?.map.credit,
  );
  return (
    <Dialog
      title={strings.map.credits}
      actions={[{ label: strings.common.close, onPress: onClose }]}
      onClose={onClose}
    >
      {Boolean(credit) && <Label type="subhead">{credit}</Label>}
      <Label type="footnote" color={colors.secondaryText}>
        {strings.map.builtOn}
      </Label>
    </Dialog>
  );
}
