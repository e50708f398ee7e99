import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectFailedItems,
  selectQueueSize,
} from '../../redux/selectors/queue-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import {
  QUEUE_CAPACITY,
  QUEUE_WARNING_SIZE,
} from '../../services/queue/queue-item';
import { Banner } from '../feedback/Banner';

/** Shows the queue's most urgent problem, if it has one. */
export function QueueBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = useStoreSelector(
    state => selectQueueSize(state) >= QUEUE_CAPACITY,
  );
  const isAlmostFull = useStoreSelector(
    state => selectQueueSize(state) >= QUEUE_WARNING_SIZE,
  );
  const failedCount = useStoreSelector(
    state => selectFailedItems(state).length,
  );
  const action = {
    label: t('queue.view'),
    onPress: () => navigation.navigate('UnsentScans'),
  };

  if (isFull) {
    return <Banner tone="danger" message={t('queue.full')} action={action} />;
  }
  if (isAlmostFull) {
    return (
      <Banner tone="warning" message={t('queue.almostFull')} action={action} />
    );
  }
  if (failedCount > 0) {
    const message = t('queue.failedItems', { count: failedCount });
    return <Banner tone="danger" message={message} action={action} />;
  }
  return null;
}
