import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TestIdentity } from '../../dev/node-client/open-node-client';
import { AppPage } from './app-page';
import { NetworkProxy } from './network-proxy';
import type { TestServer } from './test-server';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** A zone in which it is about noon, so that no test crosses midnight. The sign in these names is inverted. */
function getNoonTimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

/** One person in a browser context of their own, with their own network link. */
export class BrowserUser extends AppPage {
  userId = '';

  private constructor(
    page: Page,
    identity: TestIdentity,
    readonly network: NetworkProxy,
    private readonly server: TestServer,
  ) {
    super(page, identity);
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
      timezoneId: getNoonTimeZone(),
      storageState,
      ...options,
    });
    return new BrowserUser(await context.newPage(), identity, network, server);
  }

  async submitTestLogin() {
    await this.getButton('Continue with Apple').click();
    await this.getField('Test login').fill(this.identity.handle);
    await this.getButton('Continue').click();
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

  /** Closes `page`, and opens its address in a new tab. */
  async moveToNewTab() {
    const url = this.page.url();
    const newTab = new AppPage(await this.page.context().newPage(), this.identity, this.pageErrors);
    await this.page.close();
    await newTab.page.goto(url);
    return newTab;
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
