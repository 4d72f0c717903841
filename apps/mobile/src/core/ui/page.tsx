import { useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, size, space } from '../theme';
import { goBack } from './go-back';
import { TitleCard } from './title-card';
import { ToastHost } from './toast-host';

interface PageProps {
  title: string;
  onBack?(): void;
  /** For content that scrolls by itself, such as a long list. */
  fixed?: boolean;
  /** For a short form: its button stays in view when the keyboard opens. */
  endsInButton?: boolean;
  children: ReactNode;
}

/** A full screen under a title card, clear of the bars and the keyboard. */
export function Page({
  title,
  onBack = goBack,
  fixed,
  endsInButton,
  children,
}: PageProps) {
  const scroller = useRef<ScrollView>(null);
  const room = useRef({ width: 0, height: 0 });
  function followKeyboard({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = room.current;
    if (layout.width === width && layout.height < height)
      scroller.current?.scrollToEnd();
    room.current = layout;
  }
  const content = (
    <View role="main" style={[styles.column, fixed && styles.fill]}>
      <TitleCard title={title} onBack={onBack} />
      {children}
    </View>
  );
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {fixed ? (
          content
        ) : (
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            onLayout={endsInButton ? followKeyboard : undefined}
          >
            {content}
          </ScrollView>
        )}
        <ToastHost />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    gap: space.gutter,
    padding: space.gutter,
  },
});
