import { StyleSheet, View } from 'react-native';
import { strings } from '@/core/strings';
import { colors, space } from '@/core/theme';
import { StarIcon } from '@/core/ui/icons';
import { Label } from '@/core/ui/label';
import { Segmented } from '@/core/ui/segmented';
import { TOOLS } from '../../domain/tool-store';
import { useDrawing, useTools } from '../drawing-context';

const words = strings.drawing.tools;

/** The ways to place points. */
export function ToolBar() {
  return (
    <Segmented
      label={words.label}
      options={OPTIONS}
      value={useTools((state) => state.tool)}
      onChange={useDrawing().chooseTool}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  face: {
    maxWidth: '100%',
    minWidth: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.hair,
  },
  name: { maxWidth: '100%', textAlign: 'center' },
});

const OPTIONS = TOOLS.map((value) => ({
  value,
  label: words[value],
  testID: `tool-${value}`,
  content: (
    <View style={styles.face}>
      <Label onControl type="footnote" strong style={styles.name}>
        {words[value]}
      </Label>
      {value === 'road' && (
        <StarIcon
          size={11}
          color={colors.primaryText}
          fill={colors.primaryText}
        />
      )}
    </View>
  ),
}));
