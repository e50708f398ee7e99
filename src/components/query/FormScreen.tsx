import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../hooks/useFormSubmit';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { StackHeader } from '../headers/StackHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { OfflineBanner } from '../sync/OfflineBanner';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

/** A form's fields, with its submit button and form-level error pinned below them. */
export function FormScreen({
  title,
  submitLabel,
  submission,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, errorMessage, discardSheet } = submission;
  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : null}
          <Button
            label={submitLabel}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {!errorMessage && <OfflineBanner message={t('common.savingOffline')} />}
      {children}
      {discardSheet}
    </ScrollScreen>
  );
}
