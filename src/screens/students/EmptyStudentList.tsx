import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { selectIsCardCacheLoaded } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { CardCacheLoader } from './CardCacheLoader';
import type { StudentFilter } from './student-filter';

interface EmptyStudentListProps {
  isSearching: boolean;
  /** Whether any student is listed before the "No card" filter applies. */
  hasMatches: boolean;
  onChangeFilter(filter: StudentFilter): void;
}

export function EmptyStudentList({
  isSearching,
  hasMatches,
  onChangeFilter,
}: EmptyStudentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useStoreSelector(selectIsCardCacheLoaded);

  if (!isLoaded) {
    return <CardCacheLoader />;
  }
  if (hasMatches) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(
          isSearching
            ? 'students.list.noMatchesWithoutCard'
            : 'students.list.everyoneHasCard',
        )}
        action={{
          label: t('students.list.showAll'),
          onPress: () => onChangeFilter('all'),
        }}
      />
    );
  }
  return isSearching ? (
    <EmptyState
      icon={UserSearch}
      title={t('trip.roster.noMatches')}
      message={t('students.list.noMatchesHint')}
      action={{
        label: t('students.list.searchInactive'),
        onPress: () => onChangeFilter('inactive'),
      }}
    />
  ) : (
    <EmptyState
      icon={Users}
      title={t('students.list.empty')}
      message={t('students.list.emptyHint')}
      action={{
        label: t('students.list.addFirst'),
        onPress: () => navigation.navigate('StudentForm'),
      }}
    />
  );
}
