import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { RootScreenProps } from '../../navigation/route-types';
import { selectStudentDirectory } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { assignRefusedScan } from '../../redux/thunks/correction-thunks';
import type { CachedStudent } from '../../services/scans/student-directory';
import { RosterList } from '../trip/RosterList';

/** Names the child who used a card that the server refused after the fact. */
export function PickStudentScreen({
  route,
  navigation,
}: RootScreenProps<'PickStudent'>): ReactElement {
  const { t } = useTranslation();
  const { refusedScan } = route.params;
  const saveAction = useSaveAction();
  const { studentsById } = useStoreSelector(selectStudentDirectory);
  const [student, setStudent] = useState<CachedStudent>();

  async function confirmStudent({
    id,
    fullName,
  }: CachedStudent): Promise<void> {
    const isSaved = await saveAction(
      assignRefusedScan(refusedScan, id),
      t('queue.pickStudent.saved', { name: fullName }),
    );
    setStudent(undefined);
    if (isSaved && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <RosterList
      title={t('queue.pickStudent.title')}
      tripRef={refusedScan}
      initialQuery={studentsById.get(refusedScan.studentId ?? '')?.fullName}
      getActionLabel={entry =>
        studentsById.has(entry.riderKey) ? t('queue.pickStudent.choose') : null
      }
      onSelect={entry => setStudent(studentsById.get(entry.riderKey))}
    >
      {student && (
        <ConfirmationSheet
          title={t('queue.pickStudent.confirmTitle', {
            name: student.fullName,
          })}
          message={t('queue.pickStudent.confirmMessage')}
          confirmLabel={t('queue.pickStudent.confirm')}
          onConfirm={() => confirmStudent(student)}
          onClose={() => setStudent(undefined)}
        />
      )}
    </RosterList>
  );
}
