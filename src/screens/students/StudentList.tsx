import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { SEARCH_LIST_PROPS } from '../../components/list-items/search-list-props';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { Student } from '../../redux/selectors/student-selectors';
import { StudentRow } from './StudentRow';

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
      {...SEARCH_LIST_PROPS}
      ref={listRef}
      data={students}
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
