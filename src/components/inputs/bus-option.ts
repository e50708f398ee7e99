import { i18n } from '../../i18n/i18n';
import type { Bus } from '../../services/api/api-types';
import type { PickerOption } from '../sheets/OptionPickerSheet';

export function toBusOption(bus: Bus): PickerOption<string> {
  const status = bus.active ? '' : i18n.t('common.outOfService');
  return {
    value: bus.id,
    label: i18n.t('common.busName', { number: bus.number }),
    description: [bus.routeName, status].filter(Boolean).join(' · '),
  };
}
