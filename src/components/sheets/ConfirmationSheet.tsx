import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Typography } from '../text/Typography';
import { BottomSheet } from './BottomSheet';

interface ConfirmationSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Makes cancelling the primary button and shows `confirmLabel` in red. */
  isDestructive?: boolean;
  errorMessage?: string | null;
  /** Does not close the sheet; the caller unmounts it. */
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  errorMessage,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      {message ? <Typography tone="neutral">{message}</Typography> : null}
      {children}
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      {!isDestructive && <Button label={confirmLabel} onPress={onConfirm} />}
      <Button
        variant={isDestructive ? 'primary' : 'secondary'}
        label={cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
      {isDestructive && (
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
        />
      )}
    </BottomSheet>
  );
}
