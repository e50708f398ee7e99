import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { MutationSheet } from '../../components/query/MutationSheet';
import {
  useUpdateStudentMutation,
  type StudentDetail,
} from '../../redux/api/students-api';

interface InactiveBannerProps {
  student: StudentDetail;
  onChooseBus(): void;
}

export function InactiveBanner({
  student,
  onChooseBus,
}: InactiveBannerProps): ReactElement {
  const { t } = useTranslation();
  const [updateStudent] = useUpdateStudentMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!student.bus.active) {
    return (
      <Banner
        tone="warning"
        icon={UserX}
        message={t('students.reactivate.busInactive', student)}
        action={{ label: t('students.form.chooseBus'), onPress: onChooseBus }}
      />
    );
  }
  return (
    <>
      <Banner
        tone="warning"
        icon={UserX}
        message={t('students.reactivate.banner')}
        action={{
          label: t('students.reactivate.action'),
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <MutationSheet
          title={t('students.reactivate.title')}
          message={t('students.reactivate.message', student)}
          confirmLabel={t('students.reactivate.confirm')}
          successMessage={t('students.reactivate.saved')}
          sendMutation={() =>
            updateStudent({ studentId: student.id, active: true })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
