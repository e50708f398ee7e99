import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/icons/Avatar';
import { IconDisc } from '../../components/icons/IconDisc';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/text/Typography';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getRiderLabel } from '../../i18n/scan-result-text';
import { selectCachedBus } from '../../redux/selectors/card-cache-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { RosterEntry } from '../../services/scans/roster';
import { formatTime } from '../../utils/format-time';

interface RosterRowProps {
  entry: RosterEntry;
  /** Null hides the button. */
  actionLabel: string | null;
  onPress(entry: RosterEntry): void;
}

function RosterRowView({
  entry,
  actionLabel,
  onPress,
}: RosterRowProps): ReactElement {
  const { t } = useTranslation();
  const { event, group, otherBusNumber, studentName } = entry;
  const eventBus = useStoreSelector(
    state => event && selectCachedBus(state, event.busId),
  );
  const isNarrowScreen = useIsNarrowScreen();
  const name = getRiderLabel(entry);
  const avatar = studentName ? (
    <Avatar name={studentName} />
  ) : (
    <IconDisc icon={CircleQuestionMark} tone="warning" size={40} />
  );

  function getStatusText(): string | null {
    if (!event) {
      return entry.rosterRef;
    }
    const time = formatTime(event.occurredAt);
    if (group === 'onAnotherBus' && eventBus) {
      return t('trip.roster.boardedOtherBus', {
        number: eventBus.number,
        time,
      });
    }
    const eventText = `${t(`scan.recorded.${event.action}`)} ${time}`;
    return event.cardUid
      ? eventText
      : `${eventText} · ${t('scan.notes.manual')}`;
  }

  return (
    <ListRow
      title={name}
      subtitle={
        <>
          {getStatusText()}
          {otherBusNumber !== null && (
            <Typography variant="caption" tone="info">
              {` · ${t('scan.notes.otherBus', { number: otherBusNumber })}`}
            </Typography>
          )}
        </>
      }
      leading={!isNarrowScreen && avatar}
      trailing={
        actionLabel && (
          <Button
            isCompact
            variant="secondary"
            label={actionLabel}
            aria-label={`${actionLabel}: ${name}`}
            onPress={() => onPress(entry)}
          />
        )
      }
    />
  );
}

export const RosterRow = memo(RosterRowView);
