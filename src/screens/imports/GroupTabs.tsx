import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '../../components/progress/StatTile';
import type {
  GroupName,
  ReportGroup,
} from '../../services/imports/import-report';
import { SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';

const GROUP_TONES: Record<GroupName, Tone> = {
  valid: 'success',
  created: 'success',
  updated: 'info',
  unchanged: 'neutral',
  deactivated: 'warning',
  invalid: 'danger',
  duplicate: 'warning',
};

interface GroupTabsProps {
  groups: ReportGroup[];
  value: GroupName;
  onChange(name: GroupName): void;
}

export function GroupTabs({
  groups,
  value,
  onChange,
}: GroupTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      aria-label={t('imports.groupTabs')}
      style={styles.grid}
    >
      {groups.map(({ name, entries }) => (
        <View key={name} style={styles.cell}>
          <StatTile
            label={t(`imports.groups.${name}`)}
            value={entries.length}
            tone={entries.length > 0 ? GROUP_TONES[name] : 'neutral'}
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '30%' },
});
