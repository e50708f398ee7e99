import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StackHeader } from '../../components/headers/StackHeader';
import { IconDisc } from '../../components/icons/IconDisc';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { StatTile } from '../../components/progress/StatTile';
import type { ImportFile } from '../../services/imports/import-file';
import {
  isStudentReport,
  type ImportReport,
} from '../../services/imports/import-report';
import { SPACING } from '../../themes/geometry';
import { NewBusesBanner } from './NewBusesBanner';
import { ShareSkippedRow } from './ShareSkippedRow';

interface ResultCountsProps {
  result: ImportReport;
}

function ResultCounts({ result }: ResultCountsProps): ReactElement {
  const { t } = useTranslation();
  const hasStudents = isStudentReport(result);
  return (
    <>
      <View style={styles.tiles}>
        <StatTile
          label={t('imports.result.created')}
          value={result.created}
          tone="success"
        />
        {hasStudents && (
          <StatTile
            label={t('imports.result.updated')}
            value={result.updatedCount}
            tone="info"
          />
        )}
        <StatTile
          label={t('imports.result.skipped')}
          value={result.skipped}
          tone={result.skipped > 0 ? 'warning' : 'neutral'}
        />
      </View>
      {hasStudents && <NewBusesBanner busNumbers={result.newBuses} />}
      {hasStudents && result.deactivatedCount > 0 && (
        <Banner
          tone="neutral"
          message={t('imports.result.deactivated', {
            count: result.deactivatedCount,
          })}
        />
      )}
    </>
  );
}

interface ImportResultProps extends ResultCountsProps {
  file: ImportFile;
  onRestart(): void;
}

export function ImportResult({
  file,
  result,
  onRestart,
}: ImportResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen
      header={<StackHeader title={t('imports.title')} />}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      {/* Without the wrapper, EmptyState fills the spare height. */}
      <View>
        <EmptyState
          icon={Check}
          tone="success"
          title={t('imports.result.title')}
          message={file.source.name}
        />
      </View>
      <ResultCounts result={result} />
      <ListGroup>
        {result.skipped > 0 && (
          <ShareSkippedRow kind={file.kind} report={result} />
        )}
        <ListRow
          hasChevron
          title={t('imports.result.importAnother')}
          leading={<IconDisc icon={FileUp} />}
          onPress={onRestart}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.small },
});
