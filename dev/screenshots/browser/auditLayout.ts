const MIN_TARGET_SIZE = 44;
const ROUNDING_TOLERANCE = 1;
const MAX_DESCRIPTION_LENGTH = 40;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const INPUT_SELECTOR = 'input, textarea';
const CONTROL_SELECTOR = [INPUT_SELECTOR, ...CONTROL_ROLES.map(role => `[role="${role}"]`)].join();
// react-native-web sets this attribute on every outermost Text.
const TEXT_SELECTOR = `[dir="auto"]:not(${INPUT_SELECTOR})`;

function listExposedElements(selector: string): Element[] {
  return [...document.querySelectorAll(selector)].filter(
    element => element.checkVisibility() && element.closest('[aria-hidden="true"]') === null,
  );
}

function getAccessibleName(element: Element): string {
  return (element.getAttribute('aria-label') ?? element.textContent).trim();
}

function describeElement(element: Element): string {
  const kind = element.getAttribute('role') ?? element.localName;
  return `${kind} "${getAccessibleName(element).slice(0, MAX_DESCRIPTION_LENGTH)}"`;
}

/** A text field's target is the pressable frame around it. */
function hasSmallTarget(control: Element): boolean {
  const frame = control.matches(INPUT_SELECTOR) ? control.closest('[tabindex="-1"]') : null;
  const { width, height } = (frame ?? control).getBoundingClientRect();
  return Math.min(width, height) <= MIN_TARGET_SIZE - ROUNDING_TOLERANCE;
}

/** True inside a horizontal list or a swiped row, whose content may leave the screen. */
function movesHorizontally(element: Element | null): boolean {
  if (element === null) {
    return false;
  }
  const { overflowX, transform } = getComputedStyle(element);
  const translateX = new DOMMatrix(transform).m41;
  return overflowX === 'auto' || translateX !== 0 || movesHorizontally(element.parentElement);
}

function exceedsHorizontally(element: Element, container: Element): boolean {
  const inner = element.getBoundingClientRect();
  const outer = container.getBoundingClientRect();
  return Math.max(outer.left - inner.left, inner.right - outer.right) > ROUNDING_TOLERANCE;
}

function overflowsScreen(element: Element): boolean {
  return exceedsHorizontally(element, document.body) && !movesHorizontally(element);
}

function overflowsParent(text: Element): boolean {
  return exceedsHorizontally(text, text.parentElement ?? text) && !movesHorizontally(text);
}

/** Lists the small targets, unnamed controls and horizontal overflow of the current screen. */
export function auditLayout(): string[] {
  const controls = listExposedElements(CONTROL_SELECTOR);
  const texts = listExposedElements(TEXT_SELECTOR);
  const elementsByProblem = {
    [`is under ${MIN_TARGET_SIZE} points`]: controls.filter(hasSmallTarget),
    'has no accessible name': controls.filter(control => getAccessibleName(control) === ''),
    'overflows the screen': [...controls, ...texts].filter(overflowsScreen),
    'overflows its parent': texts.filter(overflowsParent),
  };
  return Object.entries(elementsByProblem).flatMap(([problem, elements]) =>
    elements.map(element => `${describeElement(element)} ${problem}`),
  );
}
