import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { MutationSheet } from '../../components/query/MutationSheet';
import {
  useUpdateStudentMutation,
  type StudentDetail,
} from '../../redux/api/students-api';
import { SPACING } from '../../themes/geometry';

interface DeactivationRowProps {
  student: StudentDetail;
}

export function DeactivationRow({
  student,
}: DeactivationRowProps): ReactElement {
  const { t } = useTranslation();
  const [updateStudent] = useUpdateStudentMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          icon={UserX}
          tone="danger"
          title={t('students.deactivate.action')}
          subtitle={t('students.deactivate.hint')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <MutationSheet
          isDestructive
          shouldCloseScreen
          title={t('students.deactivate.title')}
          message={t('students.deactivate.message', student)}
          confirmLabel={t('students.deactivate.confirm')}
          cancelLabel={t('students.deactivate.cancel')}
          successMessage={t('students.deactivate.saved')}
          sendMutation={() =>
            updateStudent({ studentId: student.id, active: false })
          }
          onClose={() => setIsConfirming(false)}
        >
          {student.location?.isOnBus && (
            <Banner
              tone="warning"
              message={t('students.deactivate.onBus', student.location)}
            />
          )}
        </MutationSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.gap },
});
