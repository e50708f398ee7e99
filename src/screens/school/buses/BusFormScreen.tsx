import BusFront from 'lucide-react-native/icons/bus-front';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../../components/inputs/ControlledTextField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { FormLoader } from '../../../components/query/FormLoader';
import { FormScreen } from '../../../components/query/FormScreen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../../navigation/route-types';
import {
  useCreateBusMutation,
  useGetBusesQuery,
  useUpdateBusMutation,
} from '../../../redux/api/buses-api';
import type { Bus } from '../../../services/api/api-types';
import { createTextRules } from '../../../utils/field-rules';

const MAX_NUMBER_LENGTH = 20;
const MAX_ROUTE_NAME_LENGTH = 100;

interface BusFormProps {
  /** Omitted when adding a bus. */
  bus?: Bus;
}

function BusForm({ bus }: BusFormProps): ReactElement {
  const { t } = useTranslation();
  const [createBus] = useCreateBusMutation();
  const [updateBus] = useUpdateBusMutation();
  const form = useForm({
    defaultValues: {
      number: bus?.number ?? '',
      routeName: bus?.routeName ?? '',
      active: bus?.active ?? true,
    },
  });
  const submission = useFormSubmit(form, {
    sendValues: (values, changedValues) =>
      bus ? updateBus({ ...changedValues, id: bus.id }) : createBus(values),
    errorFields: { bus_number_taken: 'number' },
    getSuccessMessage: ({ number }) =>
      t(bus ? 'buses.form.saved' : 'buses.form.added', { number }),
  });

  return (
    <FormScreen
      title={t(bus ? 'buses.form.editTitle' : 'buses.form.addTitle')}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <ControlledTextField
        control={form.control}
        name="number"
        rules={createTextRules(
          MAX_NUMBER_LENGTH,
          t('buses.form.numberRequired'),
        )}
        label={t('buses.form.number')}
        hint={t('buses.form.numberHint')}
        icon={BusFront}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('routeName')}
      />
      <ControlledTextField
        control={form.control}
        name="routeName"
        rules={createTextRules(MAX_ROUTE_NAME_LENGTH)}
        label={t('buses.form.routeName')}
        icon={Route}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
      {bus && (
        <ListGroup>
          <Controller
            control={form.control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                title={t('buses.form.inService')}
                subtitle={t('buses.form.inServiceHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

interface BusEditFormProps {
  busId: string;
}

function BusEditForm({ busId }: BusEditFormProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetBusesQuery();
  return (
    <FormLoader title={t('buses.form.editTitle')} query={query}>
      {buses => <BusForm bus={buses.find(bus => bus.id === busId)} />}
    </FormLoader>
  );
}

export function BusFormScreen({
  route,
}: RootScreenProps<'BusForm'>): ReactElement {
  return route.params ? <BusEditForm {...route.params} /> : <BusForm />;
}
