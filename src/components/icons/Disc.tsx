import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../themes/geometry';

interface DiscProps {
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A decorative circle that centers its children. Screen readers skip it. */
export function Disc({
  size,
  color,
  style,
  children,
}: DiscProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: color },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
