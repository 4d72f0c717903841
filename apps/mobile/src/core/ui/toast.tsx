import { useEffect, useMemo } from 'react';
import {
  AccessibilityInfo,
  PanResponder,
  StyleSheet,
  View,
} from 'react-native';
import { dismiss, type Notice } from '../notices/notices';
import { colors, radius, size, space } from '../theme';
import { Glass } from './glass';
import { CircleAlertIcon, CircleCheckIcon, InfoIcon } from './icons';
import { Label } from './label';
import { noteChangeUnderPress } from './repeat-guard';
import { SmallButton } from './small-button';

const TONES = {
  info: { Glyph: InfoIcon, color: colors.accentText, shownMs: 5000 },
  success: { Glyph: CircleCheckIcon, color: colors.primaryText, shownMs: 4000 },
  error: { Glyph: CircleAlertIcon, color: colors.errorText, shownMs: 8000 },
};
const SWIPE_PT = 12;

/** A notice that goes by itself, or when swiped up. */
export function Toast({ notice }: { notice: Notice }) {
  const { title, body, action } = notice;
  const { Glyph, color, shownMs } = TONES[notice.tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${notice.title}. ${notice.body ?? ''}`,
    );
    const timer = setTimeout(() => dismiss(notice), shownMs);
    return () => {
      clearTimeout(timer);
      if (notice.ownScreenOnly) dismiss(notice);
    };
  }, [notice, shownMs]);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy < -SWIPE_PT,
        onPanResponderGrant: () => dismiss(notice),
      }),
    [notice],
  );

  return (
    <Glass
      testID="toast"
      role="alert"
      style={styles.card}
      {...swipe.panHandlers}
    >
      <Glyph size={24} color={color} />
      <View style={styles.words}>
        <Label type="subhead" strong color={color}>
          {title}
        </Label>
        {body && <Label type="footnote">{body}</Label>}
      </View>
      {action && (
        <SmallButton
          label={action.label}
          onPress={() => {
            noteChangeUnderPress();
            dismiss(notice);
            action.run();
          }}
        />
      )}
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: size.panel,
    minHeight: size.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.barBorder,
    backgroundColor: colors.solidGlass,
    userSelect: 'none',
  },
  words: { flex: 1 },
});
