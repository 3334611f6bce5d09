import { groupBy } from '@protocol/collections';
import type { GroupNotice } from '@protocol/notices';
import { Fragment, type ReactNode } from 'react';
import { useProfile } from '@/state/profiles';
import { getClient } from '@/state/session/session-state';
import { NoticeLine } from '../conversation/NoticeLine';

const MAX_LISTED_NAMES = 3;

/** The words before and after the subject's name. */
const PHRASES: Record<GroupNotice['action'], [before: string, after?: string]> = {
  created: ['created the group'],
  joined: ['joined'],
  left: ['left'],
  removed: ['removed '],
  promoted: ['made ', ' an admin'],
  edited: ["changed the group's details"],
  historyEnabled: ['turned history on. Newcomers can read messages sent from now on'],
  historyDisabled: ["turned history off. Newcomers can't read earlier messages"],
  deleted: ['deleted the group'],
  messagesRemoved: ['deleted all messages from '],
};

function UserName({ userId, selfLabel }: { userId: string; selfLabel: string }): ReactNode {
  const profile = useProfile(userId);
  return userId === getClient().userId ? selfLabel : (profile?.displayName ?? 'Someone');
}

/** "Ivo", "Ivo and Mei", "Ivo, Mei and Kenji", or "Ivo, Mei and 5 others". */
function NameList({ userIds }: { userIds: string[] }): ReactNode {
  const listedIds = userIds.length > MAX_LISTED_NAMES ? userIds.slice(0, MAX_LISTED_NAMES - 1) : userIds;
  const unlistedCount = userIds.length - listedIds.length;
  return (
    <>
      {listedIds.map((userId, index) => (
        <Fragment key={userId}>
          {index > 0 && (index === userIds.length - 1 ? ' and ' : ', ')}
          <UserName userId={userId} selfLabel={index === 0 ? 'You' : 'you'} />
        </Fragment>
      ))}
      {unlistedCount > 0 && ` and ${unlistedCount} others`}
    </>
  );
}

/** One line for one notice, or for a run of joins and leaves. */
export function GroupNoticeLine({ notices }: { notices: GroupNotice[] }): ReactNode {
  return (
    <NoticeLine>
      {[...groupBy(notices, ({ action }) => action)].map(([action, actionNotices], index) => {
        const [before, after] = PHRASES[action];
        const subjectId = actionNotices[0]?.subjectId;
        return (
          <Fragment key={action}>
            {index > 0 && ' · '}
            <NameList userIds={[...new Set(actionNotices.map(({ actorId }) => actorId))]} /> {before}
            {subjectId !== undefined && <UserName userId={subjectId} selfLabel="you" />}
            {after}
          </Fragment>
        );
      })}
    </NoticeLine>
  );
}
