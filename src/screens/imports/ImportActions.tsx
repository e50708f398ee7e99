import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import type { ImportKind } from '../../services/imports/import-file';
import {
  countChanges,
  isStudentReport,
  type ImportReport,
} from '../../services/imports/import-report';
import { describeUploadError } from './import-error-text';
import { UploadProgress } from './UploadProgress';
import type { FileImport } from './useFileImport';

interface ImportActionsProps {
  kind: ImportKind;
  preview: ImportReport;
  fileImport: FileImport;
}

function ImportButton({
  kind,
  preview,
  fileImport,
}: ImportActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const changeCount = countChanges(preview);
  const deactivatedCount = isStudentReport(preview)
    ? preview.deactivatedCount
    : 0;

  return (
    <>
      <Button
        label={
          changeCount > 0
            ? t(`imports.submit.${kind}`, { count: changeCount })
            : t('imports.submit.nothing')
        }
        isDisabled={changeCount === 0}
        onPress={
          deactivatedCount > 0
            ? () => setIsConfirming(true)
            : fileImport.importRows
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('imports.deactivation.title', { count: deactivatedCount })}
          message={t('imports.deactivation.message')}
          confirmLabel={t('imports.deactivation.confirm')}
          cancelLabel={t('imports.deactivation.cancel')}
          onConfirm={fileImport.importRows}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The preview's footer: the upload's progress, or its outcome and the next step. */
export function ImportActions(props: ImportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { upload, error, lostImportStatus, options, loadPreview } =
    props.fileImport;

  if (upload) {
    return <UploadProgress upload={upload} />;
  }
  return (
    <>
      {lostImportStatus && (
        <Banner
          tone={lostImportStatus === 'unknown' ? 'warning' : 'info'}
          message={t(`imports.lostImport.${lostImportStatus}`)}
        />
      )}
      {error && (
        <Banner
          tone="danger"
          message={describeUploadError(error, props.kind)}
        />
      )}
      {!lostImportStatus && !error && (
        <OfflineBanner message={t('imports.upload.offline')} />
      )}
      {lostImportStatus === 'unknown' ? (
        <Button
          label={t('imports.lostImport.check')}
          onPress={() => loadPreview(options)}
        />
      ) : (
        <ImportButton {...props} />
      )}
    </>
  );
}
