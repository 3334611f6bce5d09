// react-native-web activates these roles only with Enter. ARIA also expects Space, and arrow keys within a group.

const ITEM_SELECTOR = '[role=menuitem], [role=radio], [role=tab], [role=checkbox], [role=switch]';
const GROUP_SELECTOR = '[role=menu], [role=radiogroup], [role=tablist]';
const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

function handleKeyDown(event: KeyboardEvent): void {
  const { key, target } = event;
  if (!(target instanceof HTMLElement) || !target.matches(ITEM_SELECTOR) || event.altKey || event.metaKey)
    return;

  const step = ARROW_STEPS[key];
  const items = [...(target.closest(GROUP_SELECTOR)?.querySelectorAll<HTMLElement>(ITEM_SELECTOR) ?? [])];
  if (key === ' ') {
    event.preventDefault();
    target.click();
  } else if (step !== undefined && items.length > 0) {
    event.preventDefault();
    items.at((items.indexOf(target) + step) % items.length)?.focus();
  }
}

export function enableKeyboardNavigation(): void {
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
