import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOffline } from '@/core/http/online';
import type { Camera } from '@/core/map/camera';
import { mapLoading, retryMap } from '@/core/map/map-loading';
import { MapControl } from '@/core/map/map-surface';
import { notices } from '@/core/notices/notices';
import { strings } from '@/core/strings';
import { colors, radius, size, space } from '@/core/theme';
import { Glass } from '@/core/ui/glass';
import { Label } from '@/core/ui/label';
import { Touchable } from '@/core/ui/touchable';
import { useCore } from '@/core/wiring/core-services';
import { findMapGap } from '../domain/map-gap';

const words = strings.home.mapGap;

/** Says why there is no street map in view. Only its button takes touches. */
export function MapGapNote({ camera }: { camera: Camera }) {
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
      button={streetAreas?.length ? button : undefined}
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
