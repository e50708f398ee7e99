import BusFront from 'lucide-react-native/icons/bus-front';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/ToastProvider';
import { toBusOption } from '../../components/inputs/bus-option';
import { ListRow } from '../../components/list-items/ListRow';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import {
  selectAssignedBus,
  selectOverrideBus,
  selectServiceDate,
} from '../../redux/selectors/session-selectors';
import { settingsChanged } from '../../redux/slices/settings-slice';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';

const NO_OVERRIDE = 'none';

export function BusOverrideRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const buses = useStoreSelector(selectCachedBuses).filter(bus => bus.active);
  const assignedBus = useStoreSelector(selectAssignedBus);
  const overrideBus = useStoreSelector(selectOverrideBus);
  const serviceDate = useStoreSelector(selectServiceDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applyOverride(busId: string): void {
    const bus = buses.find(({ id }) => id === busId);
    dispatch(
      settingsChanged({ busOverride: bus ? { busId, serviceDate } : null }),
    );
    showToast(
      bus
        ? t('more.busOverride.applied', { number: bus.number })
        : t('more.busOverride.removed'),
    );
  }

  const options = [
    {
      value: NO_OVERRIDE,
      label: t('more.busOverride.none'),
      description: assignedBus
        ? t('more.busOverride.assignedBus', { number: assignedBus.number })
        : t('more.busOverride.noAssignedBus'),
    },
    ...buses.map(toBusOption),
  ];

  return (
    <>
      <ListRow
        hasChevron
        icon={BusFront}
        title={t('more.busOverride.title')}
        subtitle={t('more.busOverride.subtitle')}
        trailing={
          overrideBus
            ? t('common.busName', { number: overrideBus.number })
            : t('more.busOverride.off')
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPickerSheet
          title={t('more.busOverride.title')}
          options={options}
          selectedValue={overrideBus?.id ?? NO_OVERRIDE}
          onSelect={applyOverride}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
