import { GROUP_LIMITS, type GroupSummary } from '@protocol/groups';
import type { Page } from '@protocol/paging';
import { idSchema } from '@protocol/primitives';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { buildPage } from '../database/paging';
import type { Database } from '../database/schema';
import { parseInput } from '../infrastructure/request-errors';
import { buildGroupSummaryJson } from './group-summaries';
import { joinSearchWords, listSpellingVariants, splitSearchWords, toLikePattern } from './search-words';

// Results come in tiers of relevance, each ordered by liveliness. PostgreSQL can therefore stop at the
// end of a page: it walks the liveliness index for common words, and uses trigrams for rare ones.

const MAX_CORRECTIONS_PER_WORD = 12;
const CURSOR_SEPARATOR = '.';

/** The position of a result. */
const positionSchema = z.object({
  spelling: z.enum(['literal', 'corrected']),
  tierIndex: z.coerce.number().pipe(z.int32()),
  liveliness: z.coerce.number().pipe(z.int32()),
  groupId: idSchema,
});
type Position = z.infer<typeof positionSchema>;

interface Search {
  spelling: Position['spelling'];
  /** Predicates on `group_directory`, most relevant first. Each one includes the rows of those before it. */
  tiers: RawBuilder<boolean>[];
}

function encodeCursor({ spelling, tierIndex, liveliness, groupId }: Position): string {
  return [spelling, tierIndex, liveliness, groupId].join(CURSOR_SEPARATOR);
}

function decodeCursor(cursor: string): Position {
  const [spelling, tierIndex, liveliness, groupId] = cursor.split(CURSOR_SEPARATOR);
  return parseInput(positionSchema, { spelling, tierIndex, liveliness, groupId });
}

/** Every word must match one of its patterns: first in the name, then in the name or description. */
function buildWordTiers(patternsByWord: string[][]): RawBuilder<boolean>[] {
  return ['searchName', 'searchText'].map((column) => {
    const conditions = patternsByWord.map((patterns) => sql`${sql.ref(column)} like any(${patterns})`);
    return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
  });
}

function buildLiteralSearch(words: string[]): Search {
  const isWholeName = sql<boolean>`(search_name = ${joinSearchWords(words)})`;
  return {
    spelling: 'literal',
    tiers: [isWholeName, ...buildWordTiers(words.map((word) => [toLikePattern(word)]))],
  };
}

async function listCorrections(database: Database, word: string): Promise<string[]> {
  const rows = await database
    .selectFrom('groupSearchWords')
    .select('word')
    .where(sql<boolean>`variants && ${listSpellingVariants(word)}`)
    .where('word', '!=', word)
    .orderBy(sql`similarity(word, ${word})`, 'desc')
    .orderBy('word')
    .limit(MAX_CORRECTIONS_PER_WORD)
    .execute();
  return rows.map((row) => row.word);
}

async function buildCorrectedSearch(database: Database, words: string[]): Promise<Search> {
  const patternsByWord: string[][] = [];
  for (const word of words) {
    const corrections = await listCorrections(database, word);
    patternsByWord.push([toLikePattern(word), ...corrections.map((correction) => `% ${correction} %`)]);
  }
  const hasCorrections = patternsByWord.some((patterns) => patterns.length > 1);
  return { spelling: 'corrected', tiers: hasCorrections ? buildWordTiers(patternsByWord) : [] };
}

async function loadPage(
  database: Database,
  viewerId: string,
  { spelling, tiers }: Search,
  after: Position | null,
): Promise<Page<GroupSummary>> {
  const pageSize = GROUP_LIMITS.discoverPageSize;
  const results: { item: GroupSummary; cursor: string }[] = [];
  for (const [tierIndex, isInTier] of tiers.entries()) {
    if (tierIndex < (after?.tierIndex ?? 0) || results.length > pageSize) continue;
    const isInEarlierTier = tiers[tierIndex - 1] ?? sql`false`;
    const isAfterCursor =
      after?.tierIndex === tierIndex
        ? sql`(liveliness, group_id) < (${after.liveliness}, ${after.groupId})`
        : sql`true`;
    const { rows } = await sql<{ liveliness: number; groupId: string; summary: GroupSummary }>`
      select listing.*, ${buildGroupSummaryJson(sql.ref('listing.groupId'), viewerId)} as summary from (
        select liveliness, group_id from group_directory
        where ${isInTier} and not ${isInEarlierTier} and ${isAfterCursor}
        order by liveliness desc, group_id desc limit ${pageSize + 1 - results.length}
      ) listing
      order by liveliness desc, group_id desc`.execute(database);
    for (const { summary, ...listing } of rows)
      results.push({ item: summary, cursor: encodeCursor({ ...listing, spelling, tierIndex }) });
  }
  return buildPage(results, pageSize);
}

/** Typos are corrected only when the query as typed finds nothing. */
export async function discoverGroups(
  database: Database,
  viewerId: string,
  { query, cursor }: { query: string; cursor?: string },
): Promise<Page<GroupSummary>> {
  const after = cursor ? decodeCursor(cursor) : null;
  if (query.trim() === '')
    return loadPage(database, viewerId, { spelling: 'literal', tiers: [sql`true`] }, after);

  const words = splitSearchWords(query);
  if (words.length === 0) return { items: [], nextCursor: null };
  if (after?.spelling !== 'corrected') {
    const page = await loadPage(database, viewerId, buildLiteralSearch(words), after);
    if (after || page.items.length > 0) return page;
  }
  return loadPage(database, viewerId, await buildCorrectedSearch(database, words), after);
}
