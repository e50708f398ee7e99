import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { GroupedItem } from '../../components/list-items/GroupedItem';
import { ListGroup } from '../../components/list-items/ListGroup';
import { Typography } from '../../components/text/Typography';
import { useScrollProps } from '../../hooks/useScrollProps';
import type { ImportKind } from '../../services/imports/import-file';
import {
  groupReportEntries,
  type GroupName,
  type ImportReport,
  type ReportGroup,
} from '../../services/imports/import-report';
import { SPACING } from '../../themes/geometry';
import { GroupTabs } from './GroupTabs';
import { PreviewRow } from './PreviewRow';
import { ShareSkippedRow } from './ShareSkippedRow';

/** Prefers the invalid rows, since those need the user's attention. */
function getDefaultGroupName(groups: ReportGroup[]): GroupName {
  const names = groups
    .filter(group => group.entries.length > 0)
    .map(group => group.name);
  return names.includes('invalid') ? 'invalid' : (names[0] ?? 'invalid');
}

interface PreviewListProps {
  kind: ImportKind;
  preview: ImportReport;
  /** Scrolls with the list, above the group tabs. */
  children: ReactNode;
}

export function PreviewList({
  kind,
  preview,
  children,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const groups = useMemo(() => groupReportEntries(preview), [preview]);
  const [selectedName, setSelectedName] = useState<GroupName | null>(null);
  const groupName = selectedName ?? getDefaultGroupName(groups);
  const entries = groups.find(({ name }) => name === groupName)?.entries ?? [];

  return (
    <FlatList
      {...scrollProps}
      data={entries}
      windowSize={5}
      keyExtractor={entry =>
        'rowNumber' in entry ? String(entry.rowNumber) : entry.id
      }
      renderItem={({ item, index }) => (
        <GroupedItem index={index} itemCount={entries.length}>
          <PreviewRow entry={item} />
        </GroupedItem>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <GroupTabs
            groups={groups}
            value={groupName}
            onChange={setSelectedName}
          />
        </View>
      }
      ListEmptyComponent={
        <Typography tone="neutral" isCentered style={styles.emptyGroup}>
          {t('imports.emptyGroup')}
        </Typography>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <ListGroup>
          {preview.skipped > 0 && (
            <ShareSkippedRow kind={kind} report={preview} />
          )}
        </ListGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  emptyGroup: { padding: SPACING.large },
  footer: { paddingTop: SPACING.gap },
});
