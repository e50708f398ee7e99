import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { StackHeader } from '../../components/headers/StackHeader';
import { ControlledTextField } from '../../components/inputs/ControlledTextField';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ReaderBanner } from '../../components/nfc/ReaderBanner';
import { ReaderPanel } from '../../components/nfc/ReaderPanel';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { createTextRules } from '../../utils/field-rules';
import { ReadCardPanel } from './ReadCardPanel';
import { RegisteredCards } from './RegisteredCards';
import { useCardRegistration } from './useCardRegistration';

const MAX_LABEL_LENGTH = 100;

export function RegisterCardScreen(): ReactElement {
  const { t } = useTranslation();
  const registration = useCardRegistration();
  const { uid, readerStatus, errorMessage, registeredCards } = registration;
  const form = useForm({ defaultValues: { label: '' } });
  const { runAction: submitForm, isRunning } = useAsyncAction(
    form.handleSubmit(async ({ label }) => {
      Keyboard.dismiss();
      if (await registration.saveCard(label)) {
        form.reset();
      }
    }),
  );
  const { discardSheet } = useDiscardConfirmation(
    form.formState.isDirty || uid !== null,
    { isSaving: isRunning },
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('cards.register.title')} />}
      // Pinned at the top, because the iOS reader sheet covers the footer.
      toolbar={errorMessage && <Banner tone="danger" message={errorMessage} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={uid === null}
          isBusy={isRunning}
          onPress={submitForm}
        />
      }
    >
      {!errorMessage && <OfflineBanner message={t('common.savingOffline')} />}
      {uid === null ? (
        <>
          <ReaderBanner status={readerStatus} isPanelVisible />
          <ReaderPanel
            status={readerStatus}
            title={registration.promptMessage}
          />
        </>
      ) : (
        <ReadCardPanel uid={uid} onDiscard={registration.discardUid} />
      )}
      <ControlledTextField
        control={form.control}
        name="label"
        rules={createTextRules(MAX_LABEL_LENGTH)}
        label={t('cards.register.label')}
        placeholder={t('cards.register.labelPlaceholder')}
        icon={Tag}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {registeredCards.length > 0 && (
        <RegisteredCards cards={registeredCards} />
      )}
      {discardSheet}
    </ScrollScreen>
  );
}
