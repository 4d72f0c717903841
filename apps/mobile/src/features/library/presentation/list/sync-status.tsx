import { LIMITS } from '@route-distance/contract';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeFailure } from '@/core/errors/failure';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { Button } from '@/core/ui/button';
import { Label } from '@/core/ui/label';
import { Shimmer } from '@/core/ui/shimmer';
import { useLibrary } from '../library-context';

/** How full the list is, and whether it is in step with the server. */
export function SyncStatus({ count }: { count: number }) {
  const library = useLibrary();
  const { running, failure } = useStore(library.pulling);
  const { busy } = useStore(library.sending);
  return (
    <View style={styles.status}>
      {count > 0 && (
        <Label type="footnote" color={colors.secondaryText}>
          {strings.library.list.count(count, LIMITS.savedRoutes)}
        </Label>
      )}
      <View style={styles.progress}>
        {(running || busy) && <Shimmer label={strings.library.sync.syncing} />}
      </View>
      {failure && (
        <View style={styles.failure}>
          <Label
            role="status"
            type="footnote"
            color={colors.errorText}
            style={styles.cause}
          >
            {describeFailure(failure).body}
          </Label>
          {failure.kind !== 'offline' && (
            <Button
              tone="plain"
              label={strings.library.list.refresh}
              onPress={library.sync}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.tiny },
  progress: { minHeight: space.tiny },
  failure: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  cause: { flex: 1 },
});
