import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SectionHeading } from '../../components/headers/SectionHeading';
import {
  calculatePresentPercentage,
  type HistoryMonth,
} from '../../services/history/history-days';
import { SPACING } from '../../themes/geometry';

interface MonthHeadingProps {
  month: HistoryMonth;
}

export function MonthHeading({ month }: MonthHeadingProps): ReactElement {
  const { t } = useTranslation();
  const percentage = calculatePresentPercentage(month.data);
  return (
    <SectionHeading
      title={format(parseISO(month.key), 'MMMM yyyy')}
      detail={
        percentage === null
          ? undefined
          : t('history.presentPercentage', { percentage })
      }
      style={styles.heading}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.small },
});
