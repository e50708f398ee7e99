import type { ReactElement, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useScrollProps } from '../../hooks/useScrollProps';
import { SPACING } from '../../themes/geometry';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull-to-refresh, which spins until the returned promise settles. */
  onRefresh?(): unknown;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollScreen({
  onRefresh,
  contentStyle,
  scrollRef,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  return (
    <Screen {...screenProps}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        contentContainerStyle={[
          scrollProps.contentContainerStyle,
          styles.content,
          Boolean(screenProps.footer) && styles.aboveFooter,
          contentStyle,
        ]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  aboveFooter: { paddingBottom: SPACING.gap },
});
