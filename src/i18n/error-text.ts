import { errors } from './en/errors';
import { i18n } from './i18n';

function isKnownCode(code: string | undefined): code is keyof typeof errors {
  return code !== undefined && code in errors;
}

/** Accepts any code, because a newer server may send one that this app lacks. */
export function getErrorMessage({ code }: { code?: string }): string {
  return i18n.t(`errors.${isKnownCode(code) ? code : 'internal_error'}`);
}
