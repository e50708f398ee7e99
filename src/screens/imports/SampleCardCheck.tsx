import Check from 'lucide-react-native/icons/check';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useFeedbackSounds } from '../../hooks/useFeedbackSounds';
import type { CardReport } from '../../services/imports/import-report';
import { CardPrompt } from '../cards/CardPrompt';
import { describeUploadError } from './import-error-text';
import type { FileImport } from './useFileImport';

interface SampleCardCheckProps {
  preview: CardReport;
  fileImport: FileImport;
}

export function SampleCardCheck({
  preview: { uidFormat },
  fileImport,
}: SampleCardCheckProps): ReactElement {
  const { t } = useTranslation();
  const [isReading, setIsReading] = useState(false);
  // The success sound outlasts the sheet, whose reader would release it.
  useFeedbackSounds();

  async function checkCard(sampleUid: string): Promise<string | null> {
    const error = await fileImport.loadPreview({ sampleUid });
    if (error) {
      return describeUploadError(error, 'cards');
    }
    setIsReading(false);
    return null;
  }

  return (
    <>
      <ListGroup>
        {uidFormat ? (
          <ListRow
            title={t('imports.sample.matched')}
            subtitle={t(`imports.sample.formats.${uidFormat}`)}
            leading={<IconDisc icon={Check} />}
          />
        ) : (
          <ListRow
            hasChevron
            title={t('imports.sample.action')}
            subtitle={t('imports.sample.hint')}
            leading={<IconDisc icon={Nfc} tone="info" />}
            isDisabled={!fileImport.canChangeOptions}
            onPress={() => setIsReading(true)}
          />
        )}
      </ListGroup>
      {isReading && (
        <BottomSheet
          title={t('imports.sample.action')}
          onClose={() => setIsReading(false)}
        >
          <CardPrompt
            title={t('imports.sample.prompt')}
            checkCard={checkCard}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setIsReading(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
