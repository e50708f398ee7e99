import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';

interface GroupedItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One item's part of a rounded group, so that a virtualized list looks like one card. */
export function GroupedItem({
  index,
  itemCount,
  children,
}: GroupedItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.surfaceBorder },
      ]}
    >
      {index > 0 && (
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.gutter },
});
