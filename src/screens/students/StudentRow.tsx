import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badges/Badge';
import { Avatar } from '../../components/icons/Avatar';
import { ListRow } from '../../components/list-items/ListRow';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Student } from '../../redux/selectors/student-selectors';

interface StudentRowProps {
  student: Student;
}

function StudentBadge({ student }: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  if (!student.active) {
    return <Badge label={t('students.badges.inactive')} />;
  }
  return student.cardUid ? (
    <Badge label={t('students.badges.linked')} tone="success" />
  ) : (
    <Badge label={t('students.badges.noCard')} tone="warning" />
  );
}

function StudentRowView({ student }: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ListRow
      hasChevron={!isNarrowScreen}
      title={student.fullName}
      subtitle={t('students.rosterLine', student)}
      leading={<Avatar name={student.fullName} />}
      trailing={<StudentBadge student={student} />}
      onPress={() =>
        navigation.navigate('StudentDetail', { studentId: student.id })
      }
    />
  );
}

export const StudentRow = memo(StudentRowView);
