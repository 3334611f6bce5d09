import { expect, test } from '@jest/globals';
import { createTestGroup } from '../support/test-groups';
import { createTestAlbum } from '../support/test-history';
import { publishTestPost } from '../support/test-posts';
import { createDevice, findListText, navigateTo, renderSignedInApp, routeContext } from './phone-app';

type Account = Awaited<ReturnType<typeof renderSignedInApp>>;

async function createChat(account: Account) {
  const bob = await createDevice('Bob');
  const chatId = await bob.openChatWith(account);
  await bob.sendText(chatId, 'hi');
  return chatId;
}

async function createGroup(account: Account) {
  return createTestGroup(await createDevice(account));
}

async function createAlbum(account: Account) {
  return (await createTestAlbum(account, 'Alps')).id;
}

async function createStoryAuthor() {
  const bob = await createDevice('Bob');
  await publishTestPost(bob, { kind: 'story', text: 'At the lake' });
  return bob.userId;
}

const ROUTE_CASES: {
  route: string;
  expectedText: string | RegExp;
  createId?(account: Account): Promise<string>;
}[] = [
  { route: '/', expectedText: 'No chats yet' },
  { route: '/+not-found', expectedText: "There's nothing at this address" },
  { route: '/albums', expectedText: 'No albums yet' },
  { route: '/albums/[id]', expectedText: 'Nothing here yet', createId: createAlbum },
  { route: '/archived', expectedText: 'No archived chats' },
  { route: '/calls', expectedText: 'No calls yet' },
  { route: '/chat/[id]', expectedText: '1 new message', createId: createChat },
  { route: '/chat/[id]/info', expectedText: 'Safety number', createId: createChat },
  { route: '/chat/[id]/media', expectedText: 'Files', createId: createChat },
  { route: '/compose', expectedText: 'Publish' },
  { route: '/feed', expectedText: 'Follow people or join groups to fill your feed' },
  { route: '/group/[id]', expectedText: 'Who can read you', createId: createGroup },
  { route: '/group/[id]/edit', expectedText: 'Save', createId: createGroup },
  { route: '/group/[id]/info', expectedText: 'Owner', createId: createGroup },
  { route: '/group/[id]/invite', expectedText: 'Who do you want to invite?', createId: createGroup },
  { route: '/group/[id]/members', expectedText: 'Owner', createId: createGroup },
  { route: '/group/new', expectedText: 'Exclusive' },
  { route: '/groups', expectedText: 'My groups' },
  { route: '/invitations', expectedText: 'No invitations' },
  { route: '/new-chat', expectedText: 'Find contacts' },
  { route: '/me', expectedText: 'Theme' },
  { route: '/post/[id]', expectedText: /^No comments yet/, createId: publishTestPost },
  { route: '/settings/backup', expectedText: 'Back up now' },
  { route: '/settings/blocked', expectedText: "You haven't blocked anyone" },
  { route: '/settings/devices', expectedText: 'This device' },
  { route: '/settings/followers', expectedText: 'No followers yet' },
  { route: '/settings/notifications', expectedText: 'Show message text' },
  { route: '/settings/privacy', expectedText: 'Who can message me' },
  { route: '/settings/profile', expectedText: 'Save' },
  { route: '/story/[id]', expectedText: 'At the lake', createId: createStoryAuthor },
  { route: '/user/[id]', expectedText: 'Follow', createId: createStoryAuthor },
  { route: '/vault', expectedText: 'Vault' },
];

// These need a sign-in, a call or an invite link, and the tests of those flows render them.
const FLOW_ROUTES = ['/sign-in', '/setup', '/call', '/invite/[code]'];
const BROWSER_ONLY_ROUTES = ['/sign-in-return'];

test.each(ROUTE_CASES)('$route renders', async ({ route, expectedText, createId }) => {
  const account = await renderSignedInApp();
  if (route !== '/') navigateTo(route.replace('[id]', await createId?.(account)));
  expect(await findListText(expectedText)).toBeOnTheScreen();
});

test('every route file has a test case', () => {
  const fileRoutes = routeContext
    .keys()
    .filter((filePath) => !/_layout|\+native-intent/.test(filePath))
    .map((filePath) => filePath.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  const expectedRoutes = [...ROUTE_CASES.map(({ route }) => route), ...FLOW_ROUTES, ...BROWSER_ONLY_ROUTES];
  expect(fileRoutes.sort()).toEqual(expectedRoutes.sort());
});
