import { discoverGroupsEndpoint, GROUP_LIMITS } from '@protocol/groups';
import { DAY_MS } from '@protocol/limits';
import { expect } from 'vitest';
import { deleteGroup, updateGroup } from '@/lib/groups/group-actions';
import { createDeviceFactory, type TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import { test as baseTest } from './fixtures';

const DESCRIPTIONS_BY_NAME = {
  'Ärzte Köln': 'Austausch in der Großstadt',
  Шахматы: 'Разбираем партии',
  'Café Crème': '',
  'Trail Runners': 'Weekend routes at every pace',
  'Sourdough Club': 'Starters, crumb shots and trail snacks',
  '100% Cocoa': '',
  '1000 Cranes': '',
  snake_case: '',
  'Snake Case Studies': '',
  東京の将棋クラブ: '',
  '서울 등산': '',
  'نَادِي القراءة': '',
  'Hip-Hop Heads': '',
  'Mum’s Recipes': '',
  'C++ 🎲': '',
};

const test = baseTest.extend<{ searcher: TestDevice }>({
  searcher: [
    async ({ server }, provide) => {
      const { createDevice, closeDevices } = createDeviceFactory(server);
      const owner = await createDevice('Owner');
      for (const [name, description] of Object.entries(DESCRIPTIONS_BY_NAME))
        await createTestGroup(owner, [], { name, description });
      for (const type of ['private', 'exclusive'] as const)
        await createTestGroup(owner, [], { name: 'Unlisted', type });
      await provide(await createDevice('Searcher'));
      expect(await closeDevices()).toEqual([]);
    },
    { scope: 'file' },
  ],
});

async function listPages({ client }: TestDevice, query: string) {
  const pages: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await client.rest.callEndpoint(discoverGroupsEndpoint, { query, cursor });
    pages.push(page.items.map(({ name }) => name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

async function searchNames(device: TestDevice, query: string) {
  return (await listPages(device, query)).flat();
}

test.for([
  ['Ärzte', ['Ärzte Köln']],
  ['ärzte', ['Ärzte Köln']],
  ['A\u0308RZTE', ['Ärzte Köln']],
  ['  koln   arzte ', ['Ärzte Köln']],
  ['grossstadt', ['Ärzte Köln']],
  ['шах', ['Шахматы']],
  ['шахмоты', ['Шахматы']],
  ['cafe', ['Café Crème']],
  ['ｃａｆｅ\u200b', ['Café Crème']],
  ['dough', ['Sourdough Club']],
  ['so', ['Sourdough Club']],
  ['pace runners', ['Trail Runners']],
  ['trail', ['Trail Runners', 'Sourdough Club']],
  ['tarli runners', []],
  ['taril runners', ['Trail Runners']],
  ['trail runers', ['Trail Runners']],
  ['sourdoughh', ['Sourdough Club']],
  ['sourdouhg clob', ['Sourdough Club']],
  ['%', ['100% Cocoa']],
  ['100%', ['100% Cocoa']],
  ['_', ['snake_case']],
  ['snake_case', ['snake_case']],
  ['将棋', ['東京の将棋クラブ']],
  ['棋 東京', ['東京の将棋クラブ']],
  ['등산', ['서울 등산']],
  ['نادي', ['نَادِي القراءة']],
  ['hip hop!', ['Hip-Hop Heads']],
  ["mum's", ['Mum’s Recipes']],
  ['mums', ['Mum’s Recipes']],
  ['c++', ['C++ 🎲']],
  ['🎲', ['C++ 🎲']],
  ['\\\0', []],
  ['unlisted', []],
] as const)('searching %j finds %j', async ([query, expectedNames], { searcher }) => {
  expect(await searchNames(searcher, query)).toEqual(expectedNames);
});

test('pages list each match once: the whole name, then names, then descriptions', async ({ alice }) => {
  const nameMatches = Array.from(
    { length: GROUP_LIMITS.discoverPageSize + 2 },
    (_, index) => `Origami ${index}`,
  );
  await createTestGroup(alice, [], { name: 'Paper Folders', description: 'origami' });
  for (const name of [...nameMatches, 'Origami']) await createTestGroup(alice, [], { name });

  const pages = await listPages(alice, 'origami');
  const names = pages.flat();
  expect(pages.map((page) => page.length)).toEqual([GROUP_LIMITS.discoverPageSize, 4]);
  expect([names[0], names.slice(1, -1).sort(), names.at(-1)]).toEqual([
    'Origami',
    nameMatches.sort(),
    'Paper Folders',
  ]);
  expect((await searchNames(alice, 'origmai')).sort()).toEqual(names.sort());
});

test('without a query, recent activity and size decide the order', async ({ server, alice, bob }) => {
  await alice.sendText(await createTestGroup(alice, [bob], { name: 'Rank 3' }), 'large, but days ago');
  await server.clock.advanceBy(3 * DAY_MS);
  await createTestGroup(alice, [], { name: 'Rank 4' });
  await alice.sendText(await createTestGroup(alice, [bob], { name: 'Rank 1' }), 'large and recent');
  await alice.sendText(await createTestGroup(alice, [], { name: 'Rank 2' }), 'small and recent');
  await server.clock.advanceBy(DAY_MS);

  const names = await searchNames(bob, '');
  expect(names.filter((name) => name.startsWith('Rank'))).toEqual(['Rank 1', 'Rank 2', 'Rank 3', 'Rank 4']);
});

test('a renamed group is found by its new name only', async ({ alice }) => {
  await updateGroup(alice.client, await createTestGroup(alice, [], { name: 'Kayaks' }), { name: 'Canoes' });

  expect(await searchNames(alice, 'kayaks')).toEqual([]);
  expect(await searchNames(alice, 'canoes')).toEqual(['Canoes']);
});

test('a deleted group is not found', async ({ alice }) => {
  await deleteGroup(alice.client, await createTestGroup(alice, [], { name: 'Mayflies' }));

  expect(await searchNames(alice, 'mayflies')).toEqual([]);
});

test('a malformed cursor is refused', async ({ searcher }) => {
  await expect(
    searcher.client.rest.callEndpoint(discoverGroupsEndpoint, { cursor: 'literal.0.1e99.x' }),
  ).rejects.toMatchObject({ status: 400 });
});
