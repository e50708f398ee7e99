import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  /** Serves as the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="muted"
            icon={X}
            aria-label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
