import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOffline } from '../http/online';
import type { Camera } from './camera';
import { mapLoading, retryMap } from './map-loading';
import { MapControl } from './map-surface';
import { notices } from '../notices/notices';
import { strings } from '../strings';
import { colors, radius, size, space } from '../theme';
import { Glass } from '../ui/glass';
import { Label } from '../ui/label';
import { Touchable } from '../ui/touchable';
import { useCore } from '../wiring/core-services';
import { findMapGap } from './map-gap';

const words = strings.map.gap;

interface MapGapNoteProps {
  camera: Camera;
  /** The map is there to show one route, so no button leads away from it. */
  stays?: boolean;
}

/** Says why there is no street map in view. Only its button takes touches. */
export function MapGapNote({ camera, stays }: MapGapNoteProps) {
  const { serverConfig } = useCore();
  const { config, failed, renew } = useStore(serverConfig);
  const facts = {
    ...useStore(mapLoading),
    map: config?.map,
    configFailed: failed,
  };
  const gap = useStore(camera.state, ({ settled, openArea, sheet }) =>
    sheet ? undefined : findMapGap(facts, settled, openArea),
  );
  const offline = useIsOffline();
  const toasting = useStore(notices, ({ current }) => current !== undefined);
  if (!gap || toasting) return null;

  if (gap === 'loading') return <Note text={words.loading} />;
  if (gap === 'failed') {
    // Reconnecting loads the map by itself.
    if (offline) return <Note text={words.offline} />;
    const onPress = () => {
      renew();
      retryMap();
    };
    return (
      <Note text={words.failed} button={{ label: words.retry, onPress }} />
    );
  }
  const { center, streetAreas } = config!.map;
  const onPress = () => {
    camera.markTouched();
    camera.show(center);
  };
  const button = { label: words.goToStreets, onPress };
  return (
    <Note
      text={words.noStreets}
      button={streetAreas?.length && !stays ? button : undefined}
    />
  );
}

function Note({
  text,
  button,
}: {
  text: string;
  button?: { label: string; onPress(): void };
}) {
  return (
    <Glass style={styles.note}>
      <View role="status" style={styles.text}>
        <Label type="footnote" strong>
          {text}
        </Label>
      </View>
      {button && (
        <MapControl>
          <Touchable style={styles.button} onPress={button.onPress}>
            <Label type="footnote" strong>
              {button.label}
            </Label>
          </Touchable>
        </MapControl>
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '95%',
    marginTop: space.small,
    padding: space.hair,
    borderRadius: radius.control,
    pointerEvents: 'box-none',
  },
  text: {
    flexShrink: 1,
    paddingHorizontal: space.medium,
    paddingVertical: space.hair,
    pointerEvents: 'none',
  },
  button: {
    maxWidth: 4 * size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
});
