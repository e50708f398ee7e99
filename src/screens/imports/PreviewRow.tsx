import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/icons/Avatar';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/text/Typography';
import type {
  ImportRow,
  ReportEntry,
} from '../../services/imports/import-report';
import { SIZES, SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { describeImportRow } from './preview-row-text';

const NOTE_TONES: Record<ImportRow['status'], Tone> = {
  valid: 'info',
  invalid: 'danger',
  duplicate: 'warning',
};

interface PreviewRowProps {
  entry: ReportEntry;
}

function PreviewRowView({ entry }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  if (!('rowNumber' in entry)) {
    return (
      <ListRow
        title={entry.fullName}
        subtitle={`${entry.rosterRef} · ${t('imports.rows.notInFile')}`}
        leading={<Avatar name={entry.fullName} />}
      />
    );
  }
  const { title, details, note } = describeImportRow(entry);

  return (
    <View accessible style={styles.row}>
      <Typography variant="caption" tone="neutral" style={styles.rowNumber}>
        {t('imports.rows.number', { rowNumber: entry.rowNumber })}
      </Typography>
      <View style={styles.texts}>
        <Typography
          variant={'uid' in entry ? 'mono' : 'label'}
          numberOfLines={4}
        >
          {title}
        </Typography>
        {details ? (
          <Typography variant="caption" tone="neutral" numberOfLines={3}>
            {details}
          </Typography>
        ) : null}
        {note ? (
          <Typography variant="caption" tone={NOTE_TONES[entry.status]}>
            {note}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

export const PreviewRow = memo(PreviewRowView);

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  rowNumber: { minWidth: 60 },
  texts: { flex: 1 },
});
