import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useStoreDispatch } from '../../redux/store/hooks';
import { dismissFailedItem } from '../../redux/thunks/correction-thunks';
import { retryItem } from '../../redux/thunks/queue-thunks';
import { isRefusedScan, type QueueItem } from '../../services/queue/queue-item';
import { SPACING } from '../../themes/geometry';

interface FailedItemActionsProps {
  item: QueueItem;
}

export function FailedItemActions({
  item,
}: FailedItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isBoard = item.kind === 'scan' && item.action === 'board';

  // A resend of a refused scan would only return the same stored refusal.
  const resolveAction = isRefusedScan(item)
    ? {
        label: t('queue.pickStudent.action'),
        onPress: () =>
          navigation.navigate('PickStudent', { refusedScan: item }),
      }
    : { label: t('queue.retry'), onPress: () => dispatch(retryItem(item)) };

  function dismissItem(): void {
    dispatch(dismissFailedItem(item));
    showToast(t('queue.dismissed'));
  }

  return (
    <View style={styles.actions}>
      <Button isCompact {...resolveAction} style={styles.button} />
      <Button
        isCompact
        variant="secondary"
        label={t('queue.dismiss')}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('queue.dismissSheet.title')}
          message={t(
            isBoard
              ? 'queue.dismissSheet.boardMessage'
              : 'queue.dismissSheet.message',
          )}
          cancelLabel={t('queue.dismissSheet.keep')}
          confirmLabel={t('queue.dismissSheet.confirm')}
          onConfirm={dismissItem}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
