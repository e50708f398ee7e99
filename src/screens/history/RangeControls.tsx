import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../components/feedback/ToastProvider';
import { DateField } from '../../components/inputs/DateField';
import { FilterChips } from '../../components/inputs/FilterChips';
import { Typography } from '../../components/text/Typography';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { selectServiceDate } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import {
  MAX_RANGE_DAYS,
  setRangeBoundary,
  type DateRange,
} from '../../services/history/date-range';
import { SPACING } from '../../themes/geometry';
import { toServiceDate } from '../../utils/service-date';
import type { RangeSelection } from './useHistoryScope';

const PRESET_DAY_COUNTS = [7, 30, MAX_RANGE_DAYS];

interface RangeControlsProps {
  range: DateRange;
  selection: RangeSelection;
  onChange(selection: RangeSelection): void;
}

export function RangeControls({
  range,
  selection,
  onChange,
}: RangeControlsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const showToast = useToast();
  const today = useStoreSelector(selectServiceDate);

  function changeBoundary(boundary: keyof DateRange, date: Date): void {
    const nextRange = setRangeBoundary(range, boundary, toServiceDate(date));
    const isShortened =
      boundary === 'from'
        ? nextRange.to < range.to
        : nextRange.from > range.from;
    if (isShortened) {
      showToast(t('history.rangeShortened', { dayCount: MAX_RANGE_DAYS }));
    }
    onChange(nextRange);
  }

  function renderDateField(boundary: keyof DateRange): ReactElement {
    return (
      <View style={styles.field}>
        <DateField
          isLabelHidden
          label={t(`history.${boundary}`)}
          icon={isNarrowScreen ? undefined : Calendar}
          value={parseISO(range[boundary])}
          maximumDate={parseISO(today)}
          onChange={date => changeBoundary(boundary, date)}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.fields}>
        {renderDateField('from')}
        <Typography aria-hidden tone="neutral">
          –
        </Typography>
        {renderDateField('to')}
      </View>
      <FilterChips
        aria-label={t('history.presets')}
        options={PRESET_DAY_COUNTS.map(dayCount => ({
          value: String(dayCount),
          label: t('history.presetDays', { dayCount }),
        }))}
        value={typeof selection === 'number' ? String(selection) : null}
        onChange={dayCount => onChange(Number(dayCount))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  field: { flex: 1 },
});
