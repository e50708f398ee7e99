import BusFront from 'lucide-react-native/icons/bus-front';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toBusOption } from '../../../components/inputs/bus-option';
import { ControlledSelectField } from '../../../components/inputs/ControlledSelectField';
import { FormLoader } from '../../../components/query/FormLoader';
import { FormScreen } from '../../../components/query/FormScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../../navigation/route-types';
import { useCreateAssignmentMutation } from '../../../redux/api/assignments-api';
import { useGetStaffQuery } from '../../../redux/api/staff-api';
import { selectCachedBuses } from '../../../redux/selectors/card-cache-selectors';
import { selectServiceDate } from '../../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../../redux/store/hooks';
import type { ApiSchemas } from '../../../services/api/api-types';
import type { StaffMember } from '../../../services/school/staff-members';
import { useStaffDescription } from '../staff/useStaffDescription';
import { AssignmentNotice } from './AssignmentNotice';
import { PeriodFields, type AssignmentPeriod } from './PeriodFields';

interface AssignmentValues {
  staffId: string;
  busId: string;
  period: AssignmentPeriod;
}

function toRequestBody({
  period: { duration, startDate },
  ...ids
}: AssignmentValues): ApiSchemas['AssignmentCreate'] {
  return {
    ...ids,
    startDate,
    endDate: duration === 'oneDay' ? startDate : null,
  };
}

interface AssignmentFormProps {
  members: StaffMember[];
  initialValues?: Partial<AssignmentValues>;
}

function AssignmentForm({
  members,
  initialValues,
}: AssignmentFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useStoreSelector(selectServiceDate);
  const buses = useStoreSelector(selectCachedBuses);
  const describeMember = useStaffDescription();
  const [createAssignment] = useCreateAssignmentMutation();
  const form = useForm<AssignmentValues>({
    defaultValues: {
      staffId: '',
      busId: '',
      period: { duration: 'ongoing', startDate: today },
      ...initialValues,
    },
  });
  const { control } = form;
  const [staffId, busId, period] = useWatch({
    control,
    name: ['staffId', 'busId', 'period'],
  });
  const submission = useFormSubmit(form, {
    sendValues: values => createAssignment(toRequestBody(values)),
    errorFields: { staff_inactive: 'staffId', bus_inactive: 'busId' },
    getSuccessMessage: ({ staffName, busNumber }) =>
      t('buses.assignmentForm.saved', { name: staffName, number: busNumber }),
  });

  return (
    <FormScreen
      title={t('buses.assignmentForm.title')}
      submitLabel={t('buses.assignmentForm.submit')}
      submission={submission}
    >
      <Controller
        control={control}
        name="period"
        render={({ field }) => (
          <PeriodFields
            value={field.value}
            minimumDate={today}
            onChange={field.onChange}
          />
        )}
      />
      <ControlledSelectField
        control={control}
        name="staffId"
        rules={{ required: t('buses.assignmentForm.staffRequired') }}
        label={t('buses.assignmentForm.staff')}
        placeholder={t('buses.assignmentForm.staffPlaceholder')}
        icon={User}
        options={members.map(member => ({
          value: member.id,
          label: member.displayName,
          description: describeMember(member, period.startDate),
        }))}
      />
      <AssignmentNotice
        staffId={staffId}
        busId={busId}
        startDate={period.startDate}
      />
      <ControlledSelectField
        control={control}
        name="busId"
        rules={{ required: t('buses.assignmentForm.busRequired') }}
        label={t('buses.assignmentForm.bus')}
        placeholder={t('buses.assignmentForm.busPlaceholder')}
        emptyMessage={t('buses.assignmentForm.noBuses')}
        icon={BusFront}
        options={buses.filter(bus => bus.active).map(toBusOption)}
      />
    </FormScreen>
  );
}

export function AssignmentFormScreen({
  route,
}: RootScreenProps<'AssignmentForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetStaffQuery();
  return (
    <FormLoader title={t('buses.assignmentForm.title')} query={query}>
      {members => (
        <AssignmentForm
          members={members.filter(member => member.active)}
          initialValues={route.params}
        />
      )}
    </FormLoader>
  );
}
