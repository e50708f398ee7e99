import { useState, type ReactElement } from 'react';
import {
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

interface SlidingIndicatorProps {
  selectedIndex: number;
  optionCount: number;
  style: StyleProp<ViewStyle>;
}

/** Marks one of `optionCount` equal columns of its parent. */
export function SlidingIndicator({
  selectedIndex,
  optionCount,
  style,
}: SlidingIndicatorProps): ReactElement {
  const [columnWidth, setColumnWidth] = useState(0);
  const translateX = useAnimatedNumber(selectedIndex).interpolate({
    inputRange: [0, 1],
    outputRange: [0, columnWidth],
  });

  return (
    <Animated.View
      onLayout={event => setColumnWidth(event.nativeEvent.layout.width)}
      style={[
        styles.indicator,
        style,
        { width: `${100 / optionCount}%`, transform: [{ translateX }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', left: 0, bottom: 0 },
});
