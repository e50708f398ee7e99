import BusFront from 'lucide-react-native/icons/bus-front';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { toBusOption } from '../../components/inputs/bus-option';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { Bus } from '../../services/api/api-types';

interface BusChooserProps {
  bus: Bus;
  onChange(busId: string): void;
}

export function BusChooser({ bus, onChange }: BusChooserProps): ReactElement {
  const { t } = useTranslation();
  const buses = useStoreSelector(selectCachedBuses);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={BusFront}
        label={t('common.busName', { number: bus.number })}
        aria-label={t('history.changeBus', { number: bus.number })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      />
      {isPickerOpen && (
        <OptionPickerSheet
          title={t('history.chooseBus')}
          options={buses.map(toBusOption)}
          selectedValue={bus.id}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: 160 },
});
