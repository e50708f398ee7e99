import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  selectFailedItems,
  selectUnsentCount,
} from '../../redux/selectors/queue-selectors';
import { selectIsOffline } from '../../redux/selectors/session-selectors';
import { useStoreSelector } from '../../redux/store/hooks';
import type { RootState } from '../../redux/store/store-types';
import { RADII, SIZES, SPACING } from '../../themes/geometry';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { FIXED_SHAPE_FONT_SCALE } from '../../themes/typography';
import { PressableArea } from '../buttons/PressableArea';
import { Typography } from '../text/Typography';

type QueueStatus = 'failed' | 'pending' | 'offline' | 'synced';

const APPEARANCES: Record<QueueStatus, { tone: Tone; icon: LucideIcon }> = {
  failed: { tone: 'danger', icon: CloudAlert },
  pending: { tone: 'warning', icon: CloudUpload },
  offline: { tone: 'neutral', icon: CloudOff },
  synced: { tone: 'success', icon: CloudCheck },
};

function selectQueueStatus(state: RootState): QueueStatus {
  if (selectUnsentCount(state) === 0) {
    return selectIsOffline(state) ? 'offline' : 'synced';
  }
  return selectFailedItems(state).length > 0 ? 'failed' : 'pending';
}

export function QueueBadge(): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const status = useStoreSelector(selectQueueStatus);
  const unsentCount = useStoreSelector(selectUnsentCount);
  const { tone, icon: Icon } = APPEARANCES[status];
  const label =
    status === 'offline' || status === 'synced'
      ? t(`queue.${status}`)
      : t('queue.unsent', { count: unsentCount });

  return (
    <PressableArea
      aria-label={label}
      accessibilityHint={t('queue.title')}
      onPress={() => navigation.navigate('UnsentScans')}
      style={styles.touchTarget}
    >
      <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
        <Icon size={16} color={tones[tone].foreground} />
        <Typography
          variant="captionStrong"
          tone={tone}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          {label}
        </Typography>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 7,
    borderRadius: RADII.pill,
  },
});
