import { createContext, useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../theme';
import { Button, type ButtonProps } from './button';
import { Glass } from './glass';
import { Label } from './label';
import { useRepeatGuard } from './repeat-guard';
import { InSheet } from './sheet';
import { ToastHost } from './toast-host';
import { useKeyboardPutAway } from './use-keyboard';

/** A dialog would cover a page that opens after it, so it waits out of sight. */
export const DialogsHidden = createContext(false);

interface DialogProps {
  title: string;
  body?: string;
  /** Equal buttons, plain unless given a tone. */
  actions: ButtonProps[];
  /** Puts the buttons one above the other, for long labels. */
  stacked?: boolean;
  /** Called by Escape and Android's back button. */
  onClose(): void;
  children?: ReactNode;
}

/** A question in the middle of the screen. It is open while mounted. */
export function Dialog({
  title,
  body,
  actions,
  stacked,
  onClose,
  children,
}: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  useRepeatGuard();
  useKeyboardPutAway();
  if (useContext(DialogsHidden)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.centre,
            {
              paddingTop: top + space.small,
              paddingBottom: bottom + space.small,
            },
          ]}
        >
          <View style={styles.room}>
            <ToastHost style={styles.toast} />
          </View>
          <Glass style={styles.card}>
            <Label role="heading" type="title">
              {title}
            </Label>
            {body && (
              <Label type="subhead" color={colors.secondaryText}>
                {body}
              </Label>
            )}
            <InSheet value={false}>{children}</InSheet>
            <View style={[styles.actions, !stacked && styles.row]}>
              {actions.map((action) => (
                <Button
                  key={action.label}
                  tone="plain"
                  {...action}
                  style={!stacked && styles.equal}
                />
              ))}
            </View>
          </Glass>
          <View style={styles.room} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
  },
  card: {
    width: size.dialog,
    maxWidth: '100%',
    gap: space.medium,
    padding: space.gutter,
    borderRadius: radius.dialog,
    backgroundColor: colors.solidGlass,
  },
  // In a browser, the card stays put for as long as a toast fits above it.
  room: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 'auto',
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
  },
  toast: { paddingHorizontal: 0 },
  actions: { gap: space.small },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  equal: { flexGrow: 1, minWidth: '45%' },
});
