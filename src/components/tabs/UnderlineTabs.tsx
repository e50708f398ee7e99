import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import type { SelectionOption, SelectionProps } from './selection-props';
import { SlidingIndicator } from './SlidingIndicator';
import { TabButton } from './TabButton';

interface UnderlineTabsProps<
  Value extends string,
> extends SelectionProps<Value> {
  options: readonly (SelectionOption<Value> & { icon?: LucideIcon })[];
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
  'aria-label': ariaLabel,
}: UnderlineTabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={ariaLabel}
      style={[styles.tabs, { borderColor: colors.border }]}
    >
      <SlidingIndicator
        selectedIndex={options.findIndex(option => option.value === value)}
        optionCount={options.length}
        style={[styles.underline, { backgroundColor: colors.accent }]}
      />
      {options.map(option => (
        <TabButton
          key={option.value}
          label={option.label}
          icon={option.icon}
          color={option.value === value ? colors.text : colors.textSecondary}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  underline: { height: 3 },
});
