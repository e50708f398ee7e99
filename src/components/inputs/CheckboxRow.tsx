import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { ListRow, type ListRowProps } from '../list-items/ListRow';

interface CheckboxRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckboxRow({
  value,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  const { colors, fills } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textSecondary };

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={
        <View style={[styles.box, boxColors]}>
          {value && (
            <Check
              size={16}
              strokeWidth={3.5}
              color={fills.success.foreground}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
  },
});
