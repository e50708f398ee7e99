import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../themes/geometry';
import type { FillName } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import type { SelectionOption, SelectionProps } from './selection-props';
import { SlidingIndicator } from './SlidingIndicator';
import { TabButton } from './TabButton';

interface Segment<Value extends string> extends SelectionOption<Value> {
  icon?: LucideIcon;
  /** Defaults to `success`. */
  selectedFill?: FillName;
}

interface SegmentedControlProps<
  Value extends string,
> extends SelectionProps<Value> {
  options: readonly Segment<Value>[];
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, fills } = useTheme();
  const selectedIndex = options.findIndex(option => option.value === value);
  const fill = fills[options[selectedIndex]?.selectedFill ?? 'success'];

  return (
    <View style={[styles.track, { backgroundColor: colors.surface }]}>
      <View role="tablist" aria-label={ariaLabel} style={styles.segments}>
        <SlidingIndicator
          selectedIndex={selectedIndex}
          optionCount={options.length}
          style={[styles.thumb, { backgroundColor: fill.background }]}
        />
        {options.map((segment, index) => (
          <TabButton
            key={segment.value}
            label={segment.label}
            icon={segment.icon}
            color={
              index === selectedIndex ? fill.foreground : colors.textSecondary
            }
            isSelected={index === selectedIndex}
            onPress={() => onChange(segment.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.tiny, borderRadius: RADII.pill },
  segments: { flexDirection: 'row' },
  thumb: { top: 0, borderRadius: RADII.pill },
});
