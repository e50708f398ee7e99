import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/inputs/DateField';
import { SegmentedControl } from '../../../components/tabs/SegmentedControl';
import { toServiceDate } from '../../../utils/service-date';

export interface AssignmentPeriod {
  duration: 'ongoing' | 'oneDay';
  startDate: string;
}

interface PeriodFieldsProps {
  value: AssignmentPeriod;
  minimumDate: string;
  onChange(period: AssignmentPeriod): void;
}

export function PeriodFields({
  value,
  minimumDate,
  onChange,
}: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        aria-label={t('buses.assignmentForm.duration')}
        options={[
          { value: 'ongoing', label: t('buses.assignmentForm.ongoing') },
          { value: 'oneDay', label: t('buses.assignmentForm.oneDay') },
        ]}
        value={value.duration}
        onChange={duration => onChange({ ...value, duration })}
      />
      <DateField
        label={t(`buses.assignmentForm.dateLabels.${value.duration}`)}
        hint={t(`buses.assignmentForm.dateHints.${value.duration}`)}
        icon={Calendar}
        value={parseISO(value.startDate)}
        minimumDate={parseISO(minimumDate)}
        onChange={date =>
          onChange({ ...value, startDate: toServiceDate(date) })
        }
      />
    </>
  );
}
