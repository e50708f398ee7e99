import { useIsFocused } from '@react-navigation/native';
import { useStoreSelector } from '../redux/store/hooks';
import type { RootState } from '../redux/store/store-types';

/** Keeps its last value while the screen is hidden, so a card read does not render it. */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useStoreSelector(
    selector,
    (previousValue, nextValue) => !isFocused || previousValue === nextValue,
  );
}
