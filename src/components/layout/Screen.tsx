import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';

export interface ScreenProps {
  /** Pinned at the top, without gutters. */
  header?: ReactNode;
  /** Pinned below the header, with gutters. */
  toolbar?: ReactNode;
  /** Pinned above the home bar or the keyboard, with gutters. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  header,
  toolbar,
  footer,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // Edge-to-edge Android does not resize the window for the keyboard, so both
  // platforms need padding. The keyboard covers the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top },
      ]}
    >
      {header}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
});
