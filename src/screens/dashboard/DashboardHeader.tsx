import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTitleHeader } from '../../components/headers/LargeTitleHeader';
import { Avatar } from '../../components/icons/Avatar';
import { QueueBadge } from '../../components/sync/QueueBadge';
import {
  selectProfile,
  selectServiceDate,
} from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import { formatLongDate } from '../../utils/format-time';

export function DashboardHeader(): ReactElement {
  const { t } = useTranslation();
  const displayName = useStoreSelector(
    state => selectProfile(state)?.displayName ?? '',
  );
  const serviceDate = useStoreSelector(selectServiceDate);
  const [firstName = ''] = displayName.split(' ');
  return (
    <LargeTitleHeader
      title={t('dashboard.greeting', { name: firstName })}
      subtitle={formatLongDate(serviceDate)}
      leading={<Avatar name={displayName} size="medium" />}
      actions={<QueueBadge />}
    />
  );
}
