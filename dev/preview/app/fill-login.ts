import type { Credentials } from '../../school';

function fillInput(input: HTMLInputElement, text: string): void {
  // React ignores the event if the element's own `value` setter was used.
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function isSignInOpen(): boolean {
  return document.querySelector('[aria-label="Sign in"]') !== null;
}

export function fillLogin({ email, password }: Credentials): void {
  const [emailInput, passwordInput] = document.querySelectorAll('input');
  if (isSignInOpen() && emailInput && passwordInput) {
    fillInput(emailInput, email);
    fillInput(passwordInput, password);
  }
}
