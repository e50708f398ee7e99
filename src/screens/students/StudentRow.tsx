import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Avatar } from '../../components/icons/Avatar';
import { ListRow } from '../../components/list-items/ListRow';
import type { Student } from '../../redux/selectors/student-selectors';

// On a narrower screen, the chevron makes ordinary names wrap.
const MIN_WIDTH_FOR_CHEVRON = 360;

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
  const { width, fontScale } = useWindowDimensions();
  return (
    <ListRow
      hasChevron={width / fontScale >= MIN_WIDTH_FOR_CHEVRON}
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
