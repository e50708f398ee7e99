import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/query/FormLoader';
import type { RootScreenProps } from '../../navigation/route-types';
import { useGetStudentQuery } from '../../redux/api/students-api';
import { EditStudentForm } from './EditStudentForm';
import { NewStudentForm } from './NewStudentForm';

export function StudentFormScreen({
  route,
}: RootScreenProps<'StudentForm'>): ReactElement {
  const { t } = useTranslation();
  const studentId = route.params?.studentId;
  const query = useGetStudentQuery(studentId ?? skipToken);
  return studentId ? (
    <FormLoader title={t('students.edit')} query={query}>
      {student => <EditStudentForm student={student} />}
    </FormLoader>
  ) : (
    <NewStudentForm />
  );
}
