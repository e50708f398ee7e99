import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { GroupedItem } from './GroupedItem';

interface ListGroupProps {
  children: ReactNode;
}

/** A card with a divider between its direct children. For short lists only. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedItem key={row.key} index={index} itemCount={rows.length}>
          {row}
        </GroupedItem>
      ))}
    </View>
  );
}
