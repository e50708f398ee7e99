import { useRef, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type Animated,
  type GestureResponderEvent,
} from 'react-native';
import { RADII, SIZES } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';

const CLOSE_DISTANCE = SIZES.touchTarget;

interface SheetHandleProps {
  /** Set to the downward distance of the current drag. */
  dragOffset: Animated.Value;
  onClose(): void;
}

export function SheetHandle({
  dragOffset,
  onClose,
}: SheetHandleProps): ReactElement {
  const { colors } = useTheme();
  const startY = useRef(0);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startY.current);
  }

  function endDrag(event: GestureResponderEvent): void {
    if (getDragDistance(event) >= CLOSE_DISTANCE) {
      onClose();
    } else {
      dragOffset.setValue(0);
    }
  }

  return (
    <View
      testID="sheet-handle"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onResponderMove={event => dragOffset.setValue(getDragDistance(event))}
      onResponderRelease={endDrag}
      onResponderTerminate={() => dragOffset.setValue(0)}
      style={styles.dragArea}
    >
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  dragArea: { height: 32, alignItems: 'center', paddingTop: 10 },
  handle: { width: 56, height: 4, borderRadius: RADII.pill },
});
