import { expect } from '@playwright/test';
import type { AppPage } from './app-page';
import { setPageVisibility } from './browser-controls';

export const PIN = '428913';
export const NOTE = 'The spare key is under the third pot';

export async function openVault(user: AppPage) {
  await user.openTab('Me');
  await user.getButton('Vault').click();
}

export async function enterPin({ page }: AppPage, pin: string, label = 'PIN') {
  const field = page.getByLabel(label, { exact: true });
  await expect(field).toHaveValue('');
  await field.fill(pin);
}

export async function setUpVault(user: AppPage) {
  await enterPin(user, PIN);
  await enterPin(user, PIN, 'Repeat PIN');
  await expect(user.getText('Your vault is empty')).toBeVisible();
}

export async function typeNote(user: AppPage, text = NOTE) {
  await user.getButton('Add to vault').click();
  await user.chooseMenuItem('Note');
  await user.getField('Note').fill(text);
}

export async function addNote(user: AppPage, text = NOTE) {
  await typeNote(user, text);
  await user.confirmDialog('Save');
  await expect(user.getButton('Note options')).toBeVisible();
}

/** Requires an installed page clock. */
export async function stayInBackground(user: AppPage, durationMs: number) {
  await setPageVisibility(user, 'hidden');
  await user.page.clock.fastForward(durationMs);
  await setPageVisibility(user, 'visible');
}
