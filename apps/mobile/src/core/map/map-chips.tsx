import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CreditsDialog } from '../config/credits-dialog';
import { strings } from '../strings';
import { colors, radius, size, space } from '../theme';
import { Chip } from '../ui/icon-button';
import { InfoIcon, MinusIcon, PlusIcon } from '../ui/icons';
import { Label } from '../ui/label';
import { useCore } from '../wiring/core-services';
import type { Camera } from './camera';
import { ScaleBar } from './scale-bar';

interface MapChipsProps {
  camera: Camera;
  /** Above the scale bar. */
  left?: ReactNode;
  /** Between the two columns, on the bottom edge. */
  middle?: ReactNode;
  /** Below the zoom buttons. */
  right?: ReactNode;
}

/** The controls along the open map's edges: credits, scale and zoom. */
export function MapChips({ camera, left, middle, right }: MapChipsProps) {
  const [showCredits, setShowCredits] = useState(false);
  const credit = useStore(
    useCore().serverConfig,
    ({ config }) => config?.map.credit,
  );
  const touched = useStore(camera.state, (state) => state.touched);
  const zoom = (levels: number) => () => {
    camera.markTouched();
    camera.zoomBy(levels, { eased: true });
  };
  return (
    <View style={styles.edges}>
      <View style={styles.column}>
        {left}
        <View style={styles.scale}>
          <ScaleBar camera={camera} />
        </View>
        <Chip
          icon={InfoIcon}
          label={strings.map.credits}
          onPress={() => setShowCredits(true)}
        />
      </View>
      <View style={styles.middle}>
        {!touched && Boolean(credit) && (
          <Label
            type="caption"
            numberOfLines={3}
            color={colors.secondaryText}
            style={styles.credit}
          >
            {credit}
          </Label>
        )}
        {middle}
      </View>
      <View style={styles.column}>
        <Chip icon={PlusIcon} label={strings.map.zoomIn} onPress={zoom(1)} />
        <Chip icon={MinusIcon} label={strings.map.zoomOut} onPress={zoom(-1)} />
        {right}
      </View>
      {showCredits && <CreditsDialog onClose={() => setShowCredits(false)} />}
    </View>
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
  column: { width: size.touch, gap: space.small, pointerEvents: 'box-none' },
  scale: { width: 3 * size.touch, pointerEvents: 'none' },
  middle: {
    flex: 1,
    alignItems: 'center',
    gap: space.tiny,
    pointerEvents: 'box-none',
  },
  credit: {
    paddingHorizontal: space.small,
    paddingVertical: space.hair,
    borderRadius: radius.chip,
    backgroundColor: colors.glass,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});
