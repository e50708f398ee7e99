import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDeviceServices } from './useDeviceServices';

/** Keeps the outcome sounds ready to play while the screen has focus. */
export function useFeedbackSounds(): void {
  const { feedbackPlayer } = useDeviceServices();
  useFocusEffect(
    useCallback(() => feedbackPlayer.loadSounds(), [feedbackPlayer]),
  );
}
