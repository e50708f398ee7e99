import { i18n } from '../i18n/i18n';

// Hermes provides this global, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^@\s]+@[^@\s]+$/;

/** react-hook-form rules. `validate` returns true or the message for the user. */
interface FieldRules {
  validate(value: string): string | true;
}

/** Counts code points, as the server does. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** For text that the server trims. Without `requiredMessage` it may be empty. */
export function createTextRules(
  maxLength: number,
  requiredMessage?: string,
): FieldRules {
  return {
    validate(value) {
      const length = countCharacters(value.trim());
      if (length === 0) {
        return requiredMessage ?? true;
      }
      return (
        length <= maxLength ||
        i18n.t('common.fieldErrors.textTooLong', { maxLength })
      );
    },
  };
}

export const EMAIL_RULES: FieldRules = {
  validate(value) {
    const email = value.trim();
    const isValid =
      EMAIL_PATTERN.test(email) && email.length <= MAX_EMAIL_LENGTH;
    return isValid || i18n.t('common.fieldErrors.emailInvalid');
  },
};

export const NEW_PASSWORD_RULES: FieldRules = {
  validate(password) {
    if (countCharacters(password) < MIN_PASSWORD_LENGTH) {
      return i18n.t('common.fieldErrors.passwordTooShort', {
        minLength: MIN_PASSWORD_LENGTH,
      });
    }
    const byteCount = new TextEncoder().encode(password).length;
    return (
      byteCount <= MAX_PASSWORD_BYTES ||
      i18n.t('common.fieldErrors.passwordTooLong')
    );
  },
};
