import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import { useTheme } from '../../themes/ThemeProvider';
import { PressableArea } from '../buttons/PressableArea';
import type { SelectionOption, SelectionProps } from '../tabs/selection-props';
import { Typography } from '../text/Typography';

interface FilterChipsProps<Value extends string> extends Omit<
  SelectionProps<Value>,
  'value'
> {
  options: readonly SelectionOption<Value>[];
  value: Value | null;
}

/** Expects a parent with gutters, and scrolls through them to the screen edges. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
}: FilterChipsProps<Value>): ReactElement {
  const { colors, fills } = useTheme();
  const unselectedFill = {
    background: colors.surface,
    foreground: colors.text,
  };

  return (
    <View role="radiogroup" aria-label={ariaLabel} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          const fill = isSelected ? fills.inverse : unselectedFill;
          return (
            <PressableArea
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.chip, { backgroundColor: fill.background }]}>
                <Typography variant="captionStrong" color={fill.foreground}>
                  {option.label}
                </Typography>
              </View>
            </PressableArea>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -SPACING.gutter, marginVertical: -SPACING.tiny },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.gutter },
  touchTarget: { paddingVertical: SPACING.tiny, borderRadius: RADII.pill },
  chip: {
    minHeight: SIZES.touchTarget - 2 * SPACING.tiny,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
