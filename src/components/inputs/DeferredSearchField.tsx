import { startTransition, useState, type ReactElement } from 'react';
import { SearchField } from './SearchField';

interface DeferredSearchFieldProps {
  label: string;
  initialValue?: string;
  /** Runs as a transition, so a keystroke renders only the field at once. */
  onChangeText(text: string): void;
}

export function DeferredSearchField({
  label,
  initialValue = '',
  onChangeText,
}: DeferredSearchFieldProps): ReactElement {
  const [text, setText] = useState(initialValue);

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onChangeText(newText));
  }

  return <SearchField label={label} value={text} onChangeText={changeText} />;
}
