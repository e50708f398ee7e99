import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { Surface } from '../../components/layout/Surface';
import {
  selectCachedBus,
  selectStudentDirectory,
} from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { CardSummary } from '../cards/CardSummary';
import { StudentSummary } from './StudentSummary';

interface CachedStudentSummaryProps {
  studentId: string;
}

/** What the card cache knows. Renders nothing for an inactive student. */
export function CachedStudentSummary({
  studentId,
}: CachedStudentSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const student = useStoreSelector(state =>
    selectStudentDirectory(state).studentsById.get(studentId),
  );
  const bus = useStoreSelector(
    state => student && selectCachedBus(state, student.busId),
  );
  if (!student || !bus) {
    return null;
  }
  return (
    <>
      <StudentSummary student={{ ...student, bus, location: null }} />
      <SectionHeading title={t('cards.heading')} />
      <Surface>
        <CardSummary card={student.cardUid ? { uid: student.cardUid } : null} />
      </Surface>
    </>
  );
}
