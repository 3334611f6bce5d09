import { expect } from '@playwright/test';
import type { BrowserUser } from '../support/browser-user';
import { getFixturePath } from '../support/media-fixtures';

export function getPost({ page }: BrowserUser, text: string) {
  return page
    .getByRole('article', { name: /^Post by/ })
    .filter({ has: page.getByText(text, { exact: true }) });
}

export function getComment({ page }: BrowserUser, text: string) {
  return page.getByRole('article', { name: /^Comment by/ }).filter({ hasText: text });
}

export async function startDraft(user: BrowserUser, kind: 'post' | 'story', text: string) {
  await user.openTab('Feed');
  await user.getButton(`New ${kind}`).click();
  await user.getField('Text').fill(text);
}

export async function addDraftMedia(user: BrowserUser, fixturePaths: string[]) {
  const fileChooser = user.page.waitForEvent('filechooser');
  await user.getButton('Photo or video').click();
  await (await fileChooser).setFiles(fixturePaths.map(getFixturePath));
}

export async function publishDraft(user: BrowserUser) {
  await user.getButton('Publish').click();
  await expect(user.page).toHaveURL(/\/feed$/);
}

export async function openProfileByHandle(user: BrowserUser, { identity }) {
  await user.openTab('Feed');
  await user.getField('Search by handle').fill(identity.handle);
  await user.page.getByRole('button', { name: `@${identity.handle}` }).click();
  await expect(user.getButton('Profile options')).toBeVisible();
}
