import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TestIdentity } from '../../dev/node-client/open-node-client';
import { NetworkProxy } from './network-proxy';
import type { TestServer } from './test-server';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

// Chromium itself logs every refused request and failed connection, which tests cause on purpose.
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to|Access to fetch at)/;

/** One person in a browser context of their own, with their own network link. */
export class BrowserUser {
  userId = '';
  readonly pageErrors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly identity: TestIdentity,
    readonly network: NetworkProxy,
    private readonly server: TestServer,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !BROWSER_NETWORK_LOG.test(message.text()))
        this.pageErrors.push(message.text());
    });
  }

  /** Opens a blank page. `options.baseURL` is the address of the web app. */
  static async open(
    browser: Browser,
    server: TestServer,
    identity: TestIdentity,
    options: BrowserContextOptions,
  ) {
    const network = await NetworkProxy.start(server.port);
    const storageState = {
      cookies: [],
      origins: [
        { origin: options.baseURL ?? '', localStorage: [{ name: 'devServerUrl', value: network.url }] },
      ],
    };
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      storageState,
      ...options,
    });
    return new BrowserUser(await context.newPage(), identity, network, server);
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

  async submitTestLogin() {
    await this.getButton('Continue with Apple').click();
    await this.getField('Test login').fill(this.identity.handle);
    await this.getButton('Continue').click();
  }

  async submitProfile({ displayName, handle } = this.identity) {
    await this.getField('Display name').fill(displayName);
    await this.getField('Handle').fill(handle);
    await this.getButton('Save').click();
  }

  /** Goes from a fresh install to Chats, through profile setup if the account is new. */
  async signIn() {
    const isNewAccount = (await this.findUserId()) === undefined;
    await this.page.goto('/');
    await this.submitTestLogin();
    if (isNewAccount) await this.submitProfile();
    await expect(this.getField('Search chats')).toBeVisible();
    this.userId = (await this.findUserId()) ?? '';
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

  async close() {
    await this.page.context().close();
    await this.network.close();
  }

  private async findUserId() {
    const { database } = this.server.context;
    return (
      await database
        .selectFrom('users')
        .select('id')
        .where('handle', '=', this.identity.handle)
        .executeTakeFirst()
    )?.id;
  }
}
