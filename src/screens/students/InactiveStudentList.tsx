import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/query/QueryContent';
import { Typography } from '../../components/text/Typography';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchInactiveStudentsQuery } from '../../redux/api/students-api';
import { SPACING } from '../../themes/geometry';
import { StudentList } from './StudentList';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 64;

interface InactiveStudentListProps {
  searchText: string;
}

/** Searches on the server, because the card cache holds active students only. */
export function InactiveStudentList({
  searchText,
}: InactiveStudentListProps): ReactElement {
  const { t } = useTranslation();
  const pattern = useDebouncedValue(
    searchText.trim().slice(0, MAX_SEARCH_LENGTH),
    SEARCH_DELAY_MS,
  );
  const query = useSearchInactiveStudentsQuery(pattern);
  const emptyKey = pattern
    ? 'trip.roster.noMatches'
    : 'students.list.noInactive';

  return (
    <QueryContent hasOwnScrollView query={query}>
      {({ items, totalCount }) => (
        <StudentList
          students={items}
          searchText={pattern}
          onRefresh={query.refetch}
          emptyState={
            <EmptyState
              icon={UserSearch}
              title={t(emptyKey)}
              message={t(`${emptyKey}Hint`)}
            />
          }
          footer={
            totalCount > items.length ? (
              <Typography
                isCentered
                variant="caption"
                tone="neutral"
                style={styles.footer}
              >
                {t('students.list.truncated', {
                  count: items.length,
                  totalCount,
                })}
              </Typography>
            ) : undefined
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.gutter },
});
