import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { NfcReaderStatus } from '../services/device/nfc-reader';
import { useDeviceServices } from './useDeviceServices';
import { useFeedbackSounds } from './useFeedbackSounds';

interface CardReaderOptions {
  /** Initial text of the iOS reader sheet. A change restarts the reader. */
  promptMessage: string;
  isEnabled?: boolean;
  onCardRead(uid: string): unknown;
}

/** Reads cards and keeps the screen on. Tied to focus, since tab screens stay mounted. */
export function useCardReader({
  promptMessage,
  isEnabled = true,
  onCardRead,
}: CardReaderOptions): NfcReaderStatus {
  const { nfcReader, wakeLock } = useDeviceServices();
  const [status, setStatus] = useState<NfcReaderStatus>('starting');
  const onCardReadRef = useRef(onCardRead);

  useEffect(() => {
    onCardReadRef.current = onCardRead;
  });
  useFeedbackSounds();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const releaseLock = wakeLock.acquireLock();
      const unsubscribe = nfcReader.subscribe({
        promptMessage,
        onCardRead: uid => onCardReadRef.current(uid),
        onStatusChange: setStatus,
      });
      return () => {
        unsubscribe();
        releaseLock();
      };
    }, [isEnabled, nfcReader, promptMessage, wakeLock]),
  );

  return status;
}
