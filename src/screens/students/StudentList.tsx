import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { Student } from '../../redux/selectors/student-selectors';
import { StudentRow } from './StudentRow';

// Each search replaces every mounted row, so the default of 21 delays typing.
const WINDOW_SIZE = 3;

interface StudentListProps {
  students: Student[];
  /** A change scrolls to the top, where the best match is. */
  searchText: string;
  emptyState: ReactElement;
  footer?: ReactElement;
  onRefresh(): unknown;
}

export function StudentList({
  students,
  searchText,
  emptyState,
  footer,
  onRefresh,
}: StudentListProps): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlatList<Student>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      data={students}
      windowSize={WINDOW_SIZE}
      keyExtractor={student => student.id}
      renderItem={({ item, index }) => (
        <GroupedItem index={index} itemCount={students.length}>
          <StudentRow student={item} />
        </GroupedItem>
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
    />
  );
}
