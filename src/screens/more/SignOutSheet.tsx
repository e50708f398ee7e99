import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import {
  selectFailedItems,
  selectQueueSize,
} from '../../redux/selectors/queue-selectors';
import { useStoreDispatch, useStoreSelector } from '../../redux/store/hooks';
import { signOut } from '../../redux/thunks/session-thunks';

interface SignOutSheetProps {
  onClose(): void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const count = useStoreSelector(selectQueueSize);
  const hasFailedItems = useStoreSelector(selectFailedItems).length > 0;

  const texts =
    count === 0
      ? {
          title: t('more.signOut.title'),
          message: t('more.signOut.message'),
          confirmLabel: t('more.signOut.action'),
        }
      : {
          title: t('more.signOut.unsentTitle', { count }),
          message: hasFailedItems
            ? t('more.signOut.failedMessage')
            : t('more.signOut.unsentMessage', { count }),
          confirmLabel: t('more.signOut.discard', { count }),
        };

  return (
    <ConfirmationSheet
      {...texts}
      isDestructive
      cancelLabel={t('more.signOut.stay')}
      onConfirm={() => {
        onClose();
        return dispatch(signOut());
      }}
      onClose={onClose}
    />
  );
}
