import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { SkeletonCards } from '../../components/feedback/Skeleton';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { QueryContent } from '../../components/query/QueryContent';
import type { RootScreenProps } from '../../navigation/route-types';
import { useGetStudentQuery } from '../../redux/api/students-api';
import { StudentCardPanel } from '../cards/StudentCardPanel';
import { CachedStudentSummary } from './CachedStudentSummary';
import { InactiveBanner } from './InactiveBanner';
import { RecentTrips } from './RecentTrips';
import { StudentSummary } from './StudentSummary';

// The socket reports the scans of this phone's own bus only.
const POLLING_INTERVAL_MS = 15_000;
const SKELETON_HEIGHTS = [244];

export function StudentDetailScreen({
  navigation,
  route,
}: RootScreenProps<'StudentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const query = useGetStudentQuery(studentId, {
    pollingInterval: POLLING_INTERVAL_MS,
  });

  function openForm(): void {
    navigation.navigate('StudentForm', { studentId });
  }

  return (
    <ScrollScreen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('students.detail.title')}
          actions={
            <IconButton
              icon={Pencil}
              aria-label={t('students.edit')}
              isDisabled={!query.data}
              onPress={openForm}
            />
          }
        />
      }
    >
      {!query.data && <CachedStudentSummary studentId={studentId} />}
      <QueryContent
        query={query}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {student => (
          <>
            <StudentSummary student={student} />
            {!student.active && (
              <InactiveBanner student={student} onChooseBus={openForm} />
            )}
            <SectionHeading title={t('cards.heading')} />
            {/* The key closes an open confirmation if another admin changes the card. */}
            <StudentCardPanel key={student.card?.id} student={student} />
            <RecentTrips scans={student.recentScans} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
