import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons/LinkButton';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { i18n } from '../../i18n/i18n';
import type { PickedFile } from '../../services/device/device-services';

const UNIT_FACTOR = 1024;

/** Rounds up, so that a file over the limit never shows the limit as its size. */
function formatFileSize(sizeBytes: number): string {
  const kilobytes = sizeBytes / UNIT_FACTOR;
  return kilobytes < UNIT_FACTOR
    ? i18n.t('imports.file.kilobytes', { size: Math.ceil(kilobytes) })
    : i18n.t('imports.file.megabytes', {
        size: Math.ceil((10 * kilobytes) / UNIT_FACTOR) / 10,
      });
}

interface FileSummaryProps {
  source: PickedFile;
  rowCount: number | null;
  /** Without it, the button is hidden. */
  onChange?(): unknown;
}

export function FileSummary({
  source,
  rowCount,
  onChange,
}: FileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const size = formatFileSize(source.sizeBytes);
  return (
    <ListGroup>
      <ListRow
        title={source.name}
        subtitle={
          rowCount === null
            ? size
            : `${t('imports.file.rowCount', { count: rowCount })} · ${size}`
        }
        leading={<IconDisc icon={FileSpreadsheet} />}
        trailing={
          onChange && (
            <LinkButton
              label={t('imports.file.change')}
              aria-label={t('imports.file.changeLabel')}
              onPress={onChange}
            />
          )
        }
      />
    </ListGroup>
  );
}
