/** Phones handle hardware keyboards for every accessibility role by themselves. */
export function enableKeyboardNavigation(): void {}
