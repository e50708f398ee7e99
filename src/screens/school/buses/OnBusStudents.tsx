import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { SkeletonRows } from '../../../components/feedback/Skeleton';
import { Avatar } from '../../../components/icons/Avatar';
import { ListRow } from '../../../components/list-items/ListRow';
import { QuerySection } from '../../../components/query/QuerySection';
import { getRiderLabel } from '../../../i18n/scan-result-text';
import type { Counts } from '../../../services/api/api-types';
import type { KnownScan } from '../../../services/scans/known-scans';
import { SPACING } from '../../../themes/geometry';
import { formatTime } from '../../../utils/format-time';
import { useOnBusScans } from './useOnBusScans';

const COLLAPSED_ROW_COUNT = 4;

interface StudentRowProps {
  scan: KnownScan;
}

function StudentRow({ scan }: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { studentId, occurredAt } = scan;
  const name = getRiderLabel(scan);
  return (
    <ListRow
      hasChevron
      title={name}
      subtitle={`${t('scan.recorded.board')} ${formatTime(occurredAt)}`}
      leading={<Avatar name={name} />}
      onPress={() =>
        studentId && navigation.navigate('StudentDetail', { studentId })
      }
    />
  );
}

interface OnBusStudentsProps {
  counts: Counts;
  isCollapsible: boolean;
}

/** Expects a Surface as its parent, and extends its rows to that Surface's edges. */
export function OnBusStudents({
  counts,
  isCollapsible,
}: OnBusStudentsProps): ReactElement {
  const { t } = useTranslation();
  const query = useOnBusScans(counts);
  const [isExpanded, setIsExpanded] = useState(false);
  const maxRowCount =
    isCollapsible && !isExpanded ? COLLAPSED_ROW_COUNT : Infinity;

  return (
    <QuerySection
      query={query}
      skeleton={
        <SkeletonRows rowCount={Math.min(counts.onBusCount, maxRowCount)} />
      }
      errorMessage={t('buses.detail.namesFailed')}
    >
      {scans => (
        <View style={styles.rows}>
          {scans.slice(0, maxRowCount).map(scan => (
            <StudentRow key={scan.id} scan={scan} />
          ))}
          {scans.length > maxRowCount && (
            <View style={styles.link}>
              <LinkButton
                label={t('buses.detail.showAll', { count: scans.length })}
                onPress={() => setIsExpanded(true)}
              />
            </View>
          )}
        </View>
      )}
    </QuerySection>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.gutter, marginVertical: -SPACING.tiny },
  link: { alignSelf: 'center' },
});
