import Plus from 'lucide-react-native/icons/plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Badge } from '../../../components/badges/Badge';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Avatar } from '../../../components/icons/Avatar';
import { SearchField } from '../../../components/inputs/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { GroupedItem } from '../../../components/list-items/GroupedItem';
import { ListRow } from '../../../components/list-items/ListRow';
import { QueryContent } from '../../../components/query/QueryContent';
import { useScrollProps } from '../../../hooks/useScrollProps';
import type { RootScreenProps } from '../../../navigation/route-types';
import { useGetStaffQuery } from '../../../redux/api/staff-api';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import {
  searchStaff,
  type StaffMember,
} from '../../../services/school/staff-members';
import { useStaffDescription } from './useStaffDescription';

export function StaffScreen({
  navigation,
}: RootScreenProps<'Staff'>): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  const query = useGetStaffQuery();
  const describeMember = useStaffDescription();
  const scrollProps = useScrollProps(query.refetch);
  const [searchText, setSearchText] = useState('');

  function renderList(members: StaffMember[]): ReactElement {
    return (
      <FlatList
        {...scrollProps}
        data={members}
        initialNumToRender={14}
        renderItem={({ item: member, index }) => (
          <GroupedItem index={index} itemCount={members.length}>
            <ListRow
              hasChevron
              title={member.displayName}
              subtitle={describeMember(member, today)}
              leading={<Avatar name={member.displayName} />}
              trailing={
                !member.active && (
                  <Badge tone="danger" label={t('staff.disabled')} />
                )
              }
              onPress={() =>
                navigation.navigate('StaffDetail', { staffId: member.id })
              }
            />
          </GroupedItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={UserSearch}
            title={t('staff.noMatches')}
            message={t('staff.noMatchesHint')}
          />
        }
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('staff.title')}
          actions={
            <IconButton
              icon={Plus}
              aria-label={t('staff.add')}
              onPress={() => navigation.navigate('StaffForm')}
            />
          }
        />
      }
      toolbar={
        <SearchField
          label={t('staff.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryContent hasOwnScrollView query={query}>
        {members => renderList(searchStaff(members, searchText))}
      </QueryContent>
    </Screen>
  );
}
