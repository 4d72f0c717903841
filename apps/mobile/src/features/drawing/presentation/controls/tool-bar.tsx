import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { StarIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { TOOLS } from '../../domain/workbench';
import { useDrawing, useSession } from '../drawing-context';

const words = strings.drawing.tools;
/** Below this width "Road-follow" does not fit its quarter of the bar. */
const FULL_NAME_WIDTH = 390;

/** The ways to place points. */
export function ToolBar() {
  const { session } = useDrawing();
  const tool = useSession((state) => state.tool);
  const { width, height } = useWindowDimensions();
  const narrow =
    width < FULL_NAME_WIDTH || (width > height && width < 2 * FULL_NAME_WIDTH);
  const options = useMemo(
    () =>
      TOOLS.map((value) => {
        const short = narrow && value === 'road';
        return {
          value,
          label: words[value],
          testID: `tool-${value}`,
          content: (
            <View style={styles.face}>
              <Label type="footnote" strong style={styles.name}>
                {short ? words.roadShort : words[value]}
              </Label>
              {short && (
                <StarIcon size={12} color={colors.text} fill={colors.text} />
              )}
            </View>
          ),
        };
      }),
    [narrow],
  );
  return (
    <Segmented
      label={words.label}
      options={options}
      value={tool}
      onChange={(next) => session.setState({ tool: next, pickingMemo: false })}
    />
  );
}

const styles = StyleSheet.create({
  face: {
    maxWidth: '100%',
    flexDirection: 'row',

    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.tiny,
  },
  name: { maxWidth: '100%', textAlign: 'center' },
});
