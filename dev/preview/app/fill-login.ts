import type { Credentials } from '../../school';

function fillInput(input: HTMLInputElement, text: string): void {
  // React ignores the event if the element's own `value` setter was used.
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function fillLogin({ email, password }: Credentials): boolean {
  const [emailInput, passwordInput] = document.querySelectorAll('input');
  const signInButton = document.querySelector('[aria-label="Sign in"]');
  if (!signInButton || !emailInput || !passwordInput) {
    return false;
  }
  fillInput(emailInput, email);
  fillInput(passwordInput, password);
  return true;
}
