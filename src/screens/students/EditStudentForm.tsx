import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/query/FormScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  useUpdateStudentMutation,
  type StudentDetail,
} from '../../redux/api/students-api';
import { DeactivationRow } from './DeactivationRow';
import { StudentFields, type StudentValues } from './StudentFields';

interface EditStudentFormProps {
  student: StudentDetail;
}

export function EditStudentForm({
  student,
}: EditStudentFormProps): ReactElement {
  const { t } = useTranslation();
  const [updateStudent] = useUpdateStudentMutation();
  const { fullName, rosterRef, busId } = student;
  const form = useForm<StudentValues>({
    defaultValues: { fullName, rosterRef, busId },
  });
  const submission = useFormSubmit(form, {
    sendValues: (_values, changedValues) =>
      updateStudent({ ...changedValues, studentId: student.id }),
    errorFields: { roster_ref_taken: 'rosterRef', bus_inactive: 'busId' },
    getSuccessMessage: () => t('students.form.saved'),
  });

  return (
    <FormScreen
      title={t('students.edit')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <StudentFields form={form} student={student} />
      {student.active && <DeactivationRow student={student} />}
    </FormScreen>
  );
}
