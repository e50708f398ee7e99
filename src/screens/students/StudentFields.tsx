import BusFront from 'lucide-react-native/icons/bus-front';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toBusOption } from '../../components/inputs/bus-option';
import { ControlledSelectField } from '../../components/inputs/ControlledSelectField';
import { ControlledTextField } from '../../components/inputs/ControlledTextField';
import type { StudentDetail } from '../../redux/api/students-api';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { createTextRules } from '../../utils/field-rules';

const MAX_FULL_NAME_LENGTH = 120;
const MAX_ROSTER_REF_LENGTH = 40;

export type StudentValues = Pick<
  StudentDetail,
  'fullName' | 'rosterRef' | 'busId'
>;

interface StudentFieldsProps {
  form: UseFormReturn<StudentValues>;
  /** Absent while adding a student. */
  student?: StudentDetail;
}

function BusField({ form, student }: StudentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const buses = useStoreSelector(selectCachedBuses);
  const { dirtyFields } = useFormState({ control: form.control });
  const isMoving = student?.active && dirtyFields.busId;
  const options = buses
    .filter(bus => bus.active || bus.id === student?.busId)
    .map(toBusOption);

  return (
    <ControlledSelectField
      control={form.control}
      name="busId"
      rules={{ required: t('students.form.busRequired') }}
      label={t('students.form.bus')}
      icon={BusFront}
      placeholder={t('students.form.chooseBus')}
      hint={isMoving ? t('students.form.moveHint') : undefined}
      emptyMessage={t('students.form.noBuses')}
      options={options}
    />
  );
}

export function StudentFields({
  form,
  student,
}: StudentFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ControlledTextField
        control={form.control}
        name="fullName"
        rules={createTextRules(
          MAX_FULL_NAME_LENGTH,
          t('students.form.fullNameRequired'),
        )}
        label={t('students.form.fullName')}
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('rosterRef')}
      />
      <ControlledTextField
        control={form.control}
        name="rosterRef"
        rules={createTextRules(
          MAX_ROSTER_REF_LENGTH,
          t('students.form.rosterRefRequired'),
        )}
        label={t('students.form.rosterRef')}
        hint={t('students.form.rosterRefHint')}
        icon={Hash}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <BusField form={form} student={student} />
    </>
  );
}
