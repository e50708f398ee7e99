/**
 * Lists the controls without a role, a name or a large enough touch target,
 * and the text that is cut off at a side of the screen. It runs in the page,
 * so it can reference nothing outside its own body.
 */
export function findScreenViolations(): string[] {
  const minimumTargetSize = 44;
  const violations: string[] = [];

  function findShownElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  }

  function isInHorizontalScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }

  // A modal's focus trap is a pair of focusable elements without semantics.
  const controlSelector =
    'input, button, [tabindex="0"]:not([role="presentation"])';
  for (const control of findShownElements(controlSelector)) {
    const name = control.ariaLabel ?? control.innerText;
    const { offsetWidth, offsetHeight } = control;
    if (!name) {
      violations.push(`No accessible name: ${control.outerHTML}`);
    }
    if (!control.matches('input, button, [role]')) {
      violations.push(`No role: ${name}`);
    }
    if (Math.min(offsetWidth, offsetHeight) < minimumTargetSize) {
      violations.push(`Target of ${offsetWidth} × ${offsetHeight}: ${name}`);
    }
  }

  for (const text of findShownElements('div[dir]')) {
    const { left, right } = text.getBoundingClientRect();
    if ((left < 0 || right > innerWidth) && !isInHorizontalScroller(text)) {
      violations.push(`Horizontal overflow: ${text.innerText}`);
    }
  }
  return violations;
}
