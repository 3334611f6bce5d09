import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { joinSearchWords, listSpellingVariants, splitSearchWords } from './search-words';

/**
 * In hours: the time of the last message, plus a day for each doubling of the member count. A group
 * without messages counts as a week stale. Scores do not decay, so only groups that changed are rewritten.
 */
const LIVELINESS = sql`(
  extract(epoch from coalesce(conversations.last_message_at, groups.created_at - interval '7 days')) / 3600
  + 24 * ln(greatest(groups.member_count, 1)) / ln(2))::integer`;

export async function addToDirectory(
  database: Database,
  groups: { id: string; name: string; description: string }[],
): Promise<void> {
  const vocabulary = new Set<string>();
  const listings = groups.map(({ id, name, description }) => {
    const nameWords = splitSearchWords(name);
    const allWords = [...new Set([...nameWords, ...splitSearchWords(description)])];
    for (const word of allWords) vocabulary.add(word);
    return { id, searchName: joinSearchWords(nameWords), searchText: joinSearchWords(allWords) };
  });
  await sql`
    insert into group_directory (group_id, liveliness, search_name, search_text)
    select id, ${LIVELINESS}, "searchName", "searchText"
    from json_to_recordset(${JSON.stringify(listings)}) as listing (id uuid, "searchName" text, "searchText" text)
    join groups using (id) join conversations using (id)
    on conflict do nothing`.execute(database);

  const spellings = [...vocabulary]
    .map((word) => ({ word, variants: listSpellingVariants(word) }))
    .filter(({ variants }) => variants.length > 0);
  // Sorted, so that two transactions with shared new words cannot deadlock.
  await sql`
    insert into group_search_words (word, variants)
    select * from json_to_recordset(${JSON.stringify(spellings)}) as spelling (word text, variants text[]) order by word
    on conflict do nothing`.execute(database);
}

/** Returns whether the group was listed. */
export async function removeFromDirectory(database: Database, groupId: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('groupDirectory')
    .where('groupId', '=', groupId)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Without `groupId`, covers every group. Doing that periodically keeps index writes out of the path of a message. */
export async function refreshLiveliness(database: Database, groupId?: string): Promise<void> {
  const isSelected = groupId ? sql`id = ${groupId}` : sql`true`;
  await sql`
    update group_directory set liveliness = ${LIVELINESS}
    from groups join conversations using (id)
    where id = group_id and ${isSelected} and liveliness <> ${LIVELINESS}`.execute(database);
}
