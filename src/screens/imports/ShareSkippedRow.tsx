import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListRow } from '../../components/list-items/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShareFile } from '../../hooks/useShareFile';
import type { ImportKind } from '../../services/imports/import-file';
import type { ImportReport } from '../../services/imports/import-report';
import { createSkippedRowsFile } from '../../services/imports/skipped-rows-file';

interface ShareSkippedRowProps {
  kind: ImportKind;
  report: ImportReport;
}

export function ShareSkippedRow({
  kind,
  report,
}: ShareSkippedRowProps): ReactElement {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const { runAction, isRunning } = useAsyncAction(() =>
    shareFile(createSkippedRowsFile(report, kind)),
  );

  return (
    <ListRow
      hasChevron
      title={t('imports.share.action')}
      subtitle={t('imports.share.hint')}
      leading={<IconDisc icon={Share2} tone="warning" />}
      isDisabled={isRunning}
      onPress={runAction}
    />
  );
}
