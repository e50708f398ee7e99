import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import type { NfcReaderStatus } from '../../services/device/nfc-reader';
import { RADII } from '../../themes/geometry';
import { Button } from '../buttons/Button';
import { HaloIcon } from '../icons/HaloIcon';
import { Surface } from '../layout/Surface';
import { Typography } from '../text/Typography';

/** Shared with the result card, so that the layout does not move on a read. */
export const READER_PANEL_HEIGHT = 216;

const PAUSED_ICON_SIZE = 80;

interface ReaderPanelProps {
  status: NfcReaderStatus;
  /** Shown while the reader works. */
  title: string;
  /** What to do instead on a device without NFC. */
  unsupportedMessage?: string;
}

export function ReaderPanel({
  status,
  title,
  unsupportedMessage,
}: ReaderPanelProps): ReactElement {
  const { t } = useTranslation();
  const { nfcReader } = useDeviceServices();
  const isActive = status === 'starting' || status === 'reading';
  const isPaused = status === 'paused';
  const message = {
    starting: t('nfc.holdCard'),
    reading: t('nfc.holdCard'),
    paused: null,
    disabled: t('nfc.disabled.message'),
    unsupported: unsupportedMessage ?? t('nfc.unsupported.message'),
  }[status];

  return (
    <Surface style={styles.panel}>
      <HaloIcon
        icon={Nfc}
        tone={isActive ? 'success' : 'neutral'}
        size={isPaused ? PAUSED_ICON_SIZE : undefined}
        isPulsing={status === 'reading'}
      />
      <View style={styles.texts}>
        <Typography variant="heading" isCentered>
          {isActive ? title : t(`nfc.${status}.title`)}
        </Typography>
        {message && (
          <Typography variant="caption" tone="neutral" isCentered>
            {message}
          </Typography>
        )}
      </View>
      {isPaused && (
        <Button
          isCompact
          label={t('nfc.startScanning')}
          onPress={() => nfcReader.resumeReading()}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: READER_PANEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
  },
  texts: { alignSelf: 'stretch' },
});
