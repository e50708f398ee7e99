import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useToast } from '../../components/feedback/ToastProvider';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/layout/Screen';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useScrollProps } from '../../hooks/useScrollProps';
import { getErrorMessage } from '../../i18n/error-text';
import {
  selectFailedItems,
  selectPendingItems,
} from '../../redux/selectors/queue-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { sendQueueNow } from '../../redux/thunks/queue-thunks';
import { SPACING } from '../../themes/geometry';
import { FailedItemActions } from './FailedItemActions';
import { QueueItemRow } from './QueueItemRow';

export function UnsentScansScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const scrollProps = useScrollProps();
  const failedItems = useStoreSelector(selectFailedItems);
  const pendingItems = useStoreSelector(selectPendingItems);
  // The oldest pending item blocks all the others. Without a network it has no error.
  const delayReasonCode = pendingItems[0]?.lastError ?? 'no_response';
  const sections = [
    { key: 'failed', title: t('queue.failedSection'), data: failedItems },
    { key: 'pending', title: t('queue.pendingSection'), data: pendingItems },
  ].filter(section => section.data.length > 0);

  async function sendItems(): Promise<void> {
    if (await dispatch(sendQueueNow())) {
      showToast(t('queue.sent'));
    } else {
      showToast(t('queue.stillPending'), 'danger');
    }
  }

  return (
    <Screen
      header={<StackHeader title={t('queue.title')} />}
      footer={
        pendingItems.length > 0 && (
          <Button label={t('queue.sendNow')} onPress={sendItems} />
        )
      }
    >
      <SectionList
        {...scrollProps}
        sections={sections}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          pendingItems.length > 0 ? (
            <OfflineBanner
              message={
                delayReasonCode === 'no_response'
                  ? t('queue.noConnection')
                  : getErrorMessage({ code: delayReasonCode })
              }
            />
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <SectionHeading
            title={section.title}
            detail={String(section.data.length)}
            style={styles.heading}
          />
        )}
        renderItem={({ item, index, section }) => (
          <GroupedItem index={index} itemCount={section.data.length}>
            <QueueItemRow item={item} />
            {item.syncState === 'failed' && <FailedItemActions item={item} />}
          </GroupedItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={t('queue.empty')}
            message={t('queue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.gutter, paddingBottom: SPACING.gap },
});
