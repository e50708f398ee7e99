import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badges/Badge';
import { Typography } from '../../components/text/Typography';
import type { LogEvent } from '../../services/logs/log-event';
import { SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';

const KIND_TONES: Record<LogEvent['kind'], Tone> = {
  api: 'info',
  nfc: 'success',
};
const LEVEL_TONES: Record<LogEvent['level'], Tone> = {
  info: 'neutral',
  warn: 'warning',
  error: 'danger',
};

interface LogEventRowProps {
  event: LogEvent;
}

export const LogEventRow = memo(function LogEventRowView({
  event: { at, kind, level, message },
}: LogEventRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.metadata}>
        <Badge label={t(`logs.kinds.${kind}`)} tone={KIND_TONES[kind]} />
        <Typography
          variant="captionStrong"
          tone={LEVEL_TONES[level]}
          style={styles.level}
        >
          {t(`logs.levels.${level}`)}
        </Typography>
        <Typography variant="monoCaption" tone="neutral">
          {format(at, isToday(at) ? 'HH:mm:ss.SSS' : 'd MMM HH:mm:ss')}
        </Typography>
      </View>
      <Typography variant="monoCaption">{message}</Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
  },
  level: { flexGrow: 1 },
});
