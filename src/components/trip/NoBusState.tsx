import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsAdmin } from '../../redux/selectors/session-selectors';
import { selectCachedBuses } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { EmptyState } from '../feedback/EmptyState';

export function NoBusState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canChooseBus = useStoreSelector(
    state => selectIsAdmin(state) && selectCachedBuses(state).length > 0,
  );
  const chooseBusAction = {
    label: t('dashboard.chooseBus'),
    onPress: () => navigation.navigate('Settings'),
  };
  return (
    <EmptyState
      icon={BusFront}
      title={t('dashboard.noBus')}
      message={t(
        canChooseBus ? 'dashboard.noBusAdminHint' : 'dashboard.noBusHint',
      )}
      action={canChooseBus ? chooseBusAction : undefined}
    />
  );
}
