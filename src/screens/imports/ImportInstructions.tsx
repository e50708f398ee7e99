import FileUp from 'lucide-react-native/icons/file-up';
import Nfc from 'lucide-react-native/icons/nfc';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeading } from '../../components/headers/SectionHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Surface } from '../../components/layout/Surface';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SegmentedControl } from '../../components/tabs/SegmentedControl';
import { Typography } from '../../components/text/Typography';
import {
  IMPORT_COLUMNS,
  type ImportKind,
} from '../../services/imports/import-file';

interface ImportInstructionsProps {
  kind: ImportKind;
  onChangeKind(kind: ImportKind): void;
  onPickFile(): Promise<void>;
}

export function ImportInstructions({
  kind,
  onChangeKind,
  onPickFile,
}: ImportInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const columns = IMPORT_COLUMNS[kind];

  return (
    <ScrollScreen
      header={<StackHeader title={t('imports.title')} />}
      footer={
        <Button label={t('imports.start.chooseFile')} onPress={onPickFile} />
      }
    >
      <SegmentedControl<ImportKind>
        aria-label={t('imports.kindTabs')}
        options={[
          { value: 'cards', label: t('imports.kinds.cards'), icon: Nfc },
          {
            value: 'students',
            label: t('imports.kinds.students'),
            icon: Users,
          },
        ]}
        value={kind}
        onChange={onChangeKind}
      />
      <OfflineBanner message={t('imports.upload.offline')} />
      <EmptyState
        icon={FileUp}
        tone="success"
        title={t(`imports.start.${kind}`)}
        message={t('imports.start.hint')}
      />
      <SectionHeading title={t('imports.start.header')} />
      <Surface>
        <Typography selectable variant="mono" tone="success">
          {columns.join(',')}
        </Typography>
        {columns.map(column => (
          <View key={column}>
            <Typography variant="monoCaption">{column}</Typography>
            <Typography variant="caption" tone="neutral">
              {t(`imports.columns.${column}`)}
            </Typography>
          </View>
        ))}
      </Surface>
    </ScrollScreen>
  );
}
