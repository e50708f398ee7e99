import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { StackHeader } from '../../components/headers/StackHeader';
import { FilterChips } from '../../components/inputs/FilterChips';
import { DeferredSearchField } from '../../components/inputs/DeferredSearchField';
import { Screen } from '../../components/layout/Screen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useStudentSearch } from '../../hooks/useStudentSearch';
import type { RootScreenProps } from '../../navigation/route-types';
import { selectSortedStudents } from '../../redux/selectors/student-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { refreshCardData } from '../../redux/thunks/refresh-thunks';
import { EmptyStudentList } from './EmptyStudentList';
import { InactiveStudentList } from './InactiveStudentList';
import type { StudentFilter } from './student-filter';
import { StudentList } from './StudentList';

export function StudentsScreen({
  navigation,
}: RootScreenProps<'Students'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<StudentFilter>('all');
  const sortedStudents = useStoreSelector(selectSortedStudents);
  const matches = useStudentSearch(sortedStudents, searchText);
  const students = matches ?? sortedStudents;
  const studentsWithoutCard = useMemo(
    () => students.filter(student => !student.cardUid),
    [students],
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('students.title')}
          actions={
            <IconButton
              icon={Plus}
              aria-label={t('students.add')}
              onPress={() => navigation.navigate('StudentForm')}
            />
          }
        />
      }
      toolbar={
        <>
          <DeferredSearchField
            label={t('trip.roster.search')}
            onChangeText={setSearchText}
          />
          <FilterChips<StudentFilter>
            aria-label={t('trip.roster.filter')}
            options={[
              {
                value: 'all',
                label: t('students.filters.all', { count: students.length }),
              },
              {
                value: 'noCard',
                label: t('students.filters.noCard', {
                  count: studentsWithoutCard.length,
                }),
              },
              { value: 'inactive', label: t('students.filters.inactive') },
            ]}
            value={filter}
            onChange={setFilter}
          />
          {filter !== 'inactive' && <OfflineBanner />}
        </>
      }
    >
      {filter === 'inactive' ? (
        <InactiveStudentList searchText={searchText} />
      ) : (
        <StudentList
          key={filter}
          students={filter === 'noCard' ? studentsWithoutCard : students}
          searchText={searchText}
          onRefresh={() => dispatch(refreshCardData())}
          emptyState={
            <EmptyStudentList
              isSearching={matches !== null}
              hasMatches={students.length > 0}
              onChangeFilter={setFilter}
            />
          }
        />
      )}
    </Screen>
  );
}
