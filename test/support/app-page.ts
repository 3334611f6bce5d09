import { expect, type Page } from '@playwright/test';
import type { TestIdentity } from '../../dev/node-client/open-node-client';

// Chromium itself logs every refused request and failed connection, which tests cause on purpose.
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to|Access to fetch at)/;

/** Operates the web app by the roles and names of its controls. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly identity: TestIdentity,
    readonly pageErrors: string[] = [],
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text()))
        this.pageErrors.push(message.text());
    });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Screens beneath the current one stay in the page, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getMessage(text: string | RegExp) {
    return this.page.getByRole('article').filter({ has: this.page.getByText(text, { exact: true }) });
  }

  getChatRow(title: string) {
    return this.page.getByRole('button').filter({ has: this.page.getByText(title, { exact: true }) });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  chooseMenuItem(name: string) {
    return this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  confirmDialog(buttonName: string) {
    return this.page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
  }

  async submitProfile({ displayName, handle } = this.identity) {
    await this.getField('Display name').fill(displayName);
    await this.getField('Handle').fill(handle);
    await this.getButton('Save').click();
  }

  /** Resolves to the conversation id. */
  async startChatWith({ identity }: { identity: TestIdentity }) {
    await this.getButton('New chat').click();
    await this.getField('Search by handle').fill(identity.handle);
    await this.page.getByRole('button', { name: `@${identity.handle}` }).click();
    await expect(this.getField('Message')).toBeVisible();
    return new URL(this.page.url()).pathname.split('/')[2] ?? '';
  }

  async sendText(text: string) {
    await this.getField('Message').fill(text);
    await this.getButton('Send').click();
  }
}
