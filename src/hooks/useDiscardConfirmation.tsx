import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/sheets/ConfirmationSheet';

interface DiscardConfirmation {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement | null;
  /** Call after a successful save, before navigating away. */
  allowRemoval(): void;
}

/** Asks before the screen is removed while `hasUnsavedInput` is true. */
export function useDiscardConfirmation(
  hasUnsavedInput: boolean,
  { isSaving }: { isSaving: boolean },
): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const textKey = isSaving ? 'common.pendingSave' : 'common.unsavedInput';

  return {
    allowRemoval: () => {
      isRemovalAllowed.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmationSheet
        isDestructive
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t(`${textKey}.cancel`)}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
