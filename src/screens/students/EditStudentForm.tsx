import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/query/FormScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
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
  const { dirtyFields } = form.formState;
  const submission = useFormSubmit(form, {
    // Sending an untouched field would revert another admin's change to it.
    sendValues: values =>
      updateStudent({
        studentId: student.id,
        ...(dirtyFields.fullName && { fullName: values.fullName }),
        ...(dirtyFields.rosterRef && { rosterRef: values.rosterRef }),
        ...(dirtyFields.busId && { busId: values.busId }),
      }),
    errorFields: { roster_ref_taken: 'rosterRef', bus_inactive: 'busId' },
    getSuccessMessage: () => t('students.form.saved'),
  });

  return (
    <FormScreen
      title={t('students.edit')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <OfflineBanner message={t('students.form.offline')} />
      <StudentFields form={form} student={student} />
      {student.active && <DeactivationRow student={student} />}
    </FormScreen>
  );
}
