import { StackActions, useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { FormScreen } from '../../components/query/FormScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCreateStudentMutation } from '../../redux/api/students-api';
import {
  selectCachedBuses,
  selectIsCardCacheLoaded,
} from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { StudentFields, type StudentValues } from './StudentFields';

export function NewStudentForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createStudent] = useCreateStudentMutation();
  const hasNoActiveBus = useStoreSelector(
    state =>
      selectIsCardCacheLoaded(state) &&
      !selectCachedBuses(state).some(bus => bus.active),
  );
  const form = useForm<StudentValues>({
    defaultValues: { fullName: '', rosterRef: '', busId: '' },
  });
  const submission = useFormSubmit(form, {
    sendValues: values => createStudent(values),
    errorFields: { roster_ref_taken: 'rosterRef', bus_inactive: 'busId' },
    getSuccessMessage: () => t('students.form.added'),
    navigateAfterSave: student =>
      navigation.dispatch(
        StackActions.replace('StudentDetail', { studentId: student.id }),
      ),
  });

  return (
    <FormScreen
      title={t('students.form.addTitle')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      {hasNoActiveBus && (
        <Banner
          tone="info"
          icon={BusFront}
          message={t('students.form.noBuses')}
          action={{
            label: t('students.form.addBus'),
            onPress: () => navigation.navigate('BusForm'),
          }}
        />
      )}
      <StudentFields form={form} />
    </FormScreen>
  );
}
