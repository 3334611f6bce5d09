import type { KeyHandlers } from './desktop-input-types';

// Phones report neither key presses nor a wheel to an app's views.

export function useKeyHandlers(_handlers: KeyHandlers): void {}

export function useWheelZoom(_onZoom: (factor: number) => void): void {}
