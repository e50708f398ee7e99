import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { getErrorMessage } from '../../i18n/error-text';
import { useToast } from '../feedback/ToastProvider';
import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

interface MutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmationSheet>,
  'onConfirm' | 'errorMessage'
> {
  /** A mutation's trigger, without `unwrap`. */
  sendMutation(): Promise<{ error?: { code?: string } }>;
  successMessage: string;
  /** Also leaves the sheet's screen after a success. */
  shouldCloseScreen?: boolean;
}

/** Confirms and sends a mutation. A failure keeps the sheet open for a retry. */
export function MutationSheet({
  sendMutation,
  successMessage,
  shouldCloseScreen,
  ...sheetProps
}: MutationSheetProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function confirmMutation(): Promise<void> {
    setErrorMessage(null);
    const { error } = await sendMutation();
    if (!error) {
      showToast(successMessage);
      sheetProps.onClose();
      // The user can leave the screen while the request is pending.
      if (shouldCloseScreen && navigation.isFocused()) {
        navigation.goBack();
      }
    } else if (isMounted.current) {
      setErrorMessage(getErrorMessage(error));
    } else {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      errorMessage={errorMessage}
      onConfirm={confirmMutation}
    />
  );
}
