import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListGroup } from '../../components/list-items/ListGroup';
import type { StudentReport } from '../../services/imports/import-report';
import { NewBusesBanner } from './NewBusesBanner';
import type { FileImport } from './useFileImport';

interface StudentImportOptionsProps {
  preview: StudentReport;
  fileImport: FileImport;
}

export function StudentImportOptions({
  preview,
  fileImport,
}: StudentImportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { deactivateMissing = false } = fileImport.options;

  function changeDeactivation(isEnabled: boolean): void {
    if (fileImport.canChangeOptions) {
      void fileImport.loadPreview({ deactivateMissing: isEnabled });
    }
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('imports.deactivation.switch')}
          subtitle={
            deactivateMissing
              ? t('imports.deactivation.count', {
                  count: preview.deactivatedCount,
                })
              : t('imports.deactivation.hint')
          }
          value={deactivateMissing}
          onChange={changeDeactivation}
        />
      </ListGroup>
      <NewBusesBanner busNumbers={preview.newBuses} />
    </>
  );
}
