import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/feedback/ToastProvider';
import { getErrorMessage } from '../i18n/error-text';
import type { ApiErrorCode } from '../services/api/api-error';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** What an RTK Query mutation's trigger resolves to. */
interface MutationResult<Data> {
  data?: Data;
  error?: { code?: string };
}

interface FormSubmitOptions<Values extends FieldValues, Data> {
  /**
   * An edit sends only `changedValues`, because an untouched field would revert
   * another admin's change to it.
   */
  sendValues(
    values: Values,
    changedValues: Partial<Values>,
  ): Promise<MutationResult<Data>>;
  /** The field beside which each code is shown. Other codes set `errorMessage`. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Values>>>;
  getSuccessMessage(data: Data): string;
  /** Replaces the default, which is to go back. */
  navigateAfterSave?(data: Data): void;
}

export interface FormSubmission {
  submitForm(): Promise<void>;
  isSubmitting: boolean;
  /** The last failure that belongs to no field. */
  errorMessage: string | undefined;
  discardSheet: ReactElement | null;
}

/** Validates and sends `form`, and asks before its unsaved input is discarded. */
export function useFormSubmit<Values extends FieldValues, Data>(
  form: UseFormReturn<Values>,
  options: FormSubmitOptions<Values, Data>,
): FormSubmission {
  const navigation = useNavigation();
  const showToast = useToast();
  const { isDirty, dirtyFields, errors } = form.formState;
  const { runAction, isRunning } = useAsyncAction(
    form.handleSubmit(saveValues),
  );
  const { discardSheet, allowRemoval } = useDiscardConfirmation(isDirty, {
    isSaving: isRunning,
  });
  const { navigateAfterSave = () => navigation.goBack() } = options;

  function showError(error: { code?: string }): void {
    const message = getErrorMessage(error);
    const errorFields: Partial<Record<string, FieldPath<Values>>> =
      options.errorFields ?? {};
    const fieldName = error.code && errorFields[error.code];
    if (!navigation.isFocused()) {
      showToast(message, 'danger');
    } else if (fieldName) {
      form.setError(fieldName, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  }

  function pickChangedValues(values: Values): Partial<Values> {
    const entries = Object.entries(dirtyFields)
      .filter(([, isFieldDirty]) => isFieldDirty)
      .map(([fieldName]) => [fieldName, values[fieldName]]);
    return Object.fromEntries(entries);
  }

  async function saveValues(values: Values): Promise<void> {
    const { data, error = {} } = await options.sendValues(
      values,
      pickChangedValues(values),
    );
    if (data === undefined) {
      showError(error);
      return;
    }
    showToast(options.getSuccessMessage(data));
    // The user can leave the screen while the request is pending.
    if (navigation.isFocused()) {
      allowRemoval();
      navigateAfterSave(data);
    }
  }

  return {
    submitForm: runAction,
    isSubmitting: isRunning,
    errorMessage: errors.root?.message,
    discardSheet,
  };
}
