import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CreditsDialog } from '../config/credits-dialog';
import { notices } from '../notices/notices';
import { strings } from '../strings';
import { colors, radius, size, space } from '../theme';
import { Chip, ChipGroup } from '../ui/chip';
import { InfoIcon, MinusIcon, PlusIcon } from '../ui/icons';
import { Label } from '../ui/label';
import { useCore } from '../wiring/core-services';
import type { Camera } from './camera';
import { visibleArea } from './map-layout';
import { MapControl, NEAR_MISS_PT } from './map-surface';
import { ScaleBar } from './scale-bar';

/** Under a tall sheet, with less room than this, half of them would show. */
const ROOM_PT = 3 * size.touch + 2 * space.small;
const TOAST_PT = 2 * size.topBar;
const AROUND_PT = space.small + NEAR_MISS_PT;

interface MapButtonsProps {
  camera: Camera;
  /** Other buttons stand between the chips, so the credit goes above them. */
  footTaken?: boolean;
  /** A chip to join below the zoom buttons. */
  children?: ReactNode;
}

/** What floats along the open map's foot: credits, scale and zoom. */
export function MapButtons({ camera, footTaken, children }: MapButtonsProps) {
  const [showCredits, setShowCredits] = useState(false);
  const toastPt = useStore(notices, ({ current }) => (current ? TOAST_PT : 0));
  const crowded = useStore(
    camera.state,
    (state) =>
      state.sheet !== undefined &&
      visibleArea(state).height < ROOM_PT + toastPt,
  );
  const zoom = (levels: number) => () => {
    camera.markTouched();
    camera.zoomBy(levels, { eased: true });
  };
  if (crowded) return null;
  return (
    <View style={styles.edges}>
      <View style={styles.left}>
        <ScaleBar camera={camera} />
        <MapControl>
          <ChipGroup>
            <Chip
              icon={InfoIcon}
              label={strings.map.credits}
              onPress={() => setShowCredits(true)}
            />
          </ChipGroup>
        </MapControl>
      </View>
      <View style={[styles.middle, footTaken && styles.raised]}>
        <CreditLine camera={camera} />
      </View>
      <MapControl
        onLayout={({ nativeEvent: { layout } }) =>
          camera.setButtons({
            width: layout.width + AROUND_PT,
            height: layout.height + AROUND_PT,
          })
        }
      >
        <ChipGroup>
          <Chip icon={PlusIcon} label={strings.map.zoomIn} onPress={zoom(1)} />
          <Chip
            icon={MinusIcon}
            label={strings.map.zoomOut}
            onPress={zoom(-1)}
          />
          {children}
        </ChipGroup>
      </MapControl>
      {showCredits && <CreditsDialog onClose={() => setShowCredits(false)} />}
    </View>
  );
}

/** The map's credit, in full until the first touch. */
function CreditLine({ camera }: { camera: Camera }) {
  const credit = useStore(
    useCore().serverConfig,
    ({ config }) => config?.map.credit,
  );
  const touched = useStore(camera.state, (state) => state.touched);
  if (touched || !credit) return null;
  return (
    <Label
      type="caption"
      numberOfLines={3}
      color={colors.secondaryText}
      style={styles.credit}
    >
      {credit}
    </Label>
  );
}

const styles = StyleSheet.create({
  edges: {
    position: 'absolute',
    left: space.small,
    right: space.small,
    bottom: space.small,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  raised: { marginBottom: size.button + space.tiny },
  left: {
    width: size.touch,
    alignItems: 'flex-start',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  credit: {
    paddingHorizontal: space.small,
    paddingVertical: space.hair,
    borderRadius: radius.chip,
    backgroundColor: colors.glass,
    textAlign: 'center',
  },
});
