import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../themes/geometry';
import { ListRow } from '../list-items/ListRow';
import type { SelectionOption } from '../tabs/selection-props';
import { Typography } from '../text/Typography';
import { BottomSheet } from './BottomSheet';

export interface PickerOption<
  Value extends string,
> extends SelectionOption<Value> {
  description?: string;
}

interface OptionPickerSheetProps<Value extends string> {
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue: Value | null;
  emptyMessage?: string;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
}

export function OptionPickerSheet<Value extends string>({
  title,
  options,
  selectedValue,
  emptyMessage,
  onSelect,
  onClose,
}: OptionPickerSheetProps<Value>): ReactElement {
  function renderOption({
    value,
    label,
    description,
  }: PickerOption<Value>): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        tone={isSelected ? 'success' : undefined}
        icon={isSelected ? CircleCheck : Circle}
        onPress={() => {
          onClose();
          onSelect(value);
        }}
      />
    );
  }

  return (
    <BottomSheet hasOwnScrollView title={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        data={options}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <Typography tone="neutral" style={styles.emptyMessage}>
            {emptyMessage}
          </Typography>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.tiny },
  emptyMessage: { padding: SPACING.gutter },
});
