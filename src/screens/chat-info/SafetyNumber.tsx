import type { DirectConversation } from '@protocol/conversations';
import { useEffect, useState, type ReactNode } from 'react';
import { SectionHeading, SectionNote } from '@/components/layout/SectionHeading';
import { SafetyNumberGrid } from '@/components/people/SafetyNumberGrid';
import { loadSafetyNumber } from '@/lib/conversations/rosters';
import { getClient } from '@/state/session/session-state';

export function SafetyNumber({
  conversation: { id, rosterVersion, peer },
}: {
  conversation: DirectConversation;
}): ReactNode {
  const [safetyNumber, setSafetyNumber] = useState<string | null>(null);
  useEffect(() => {
    const client = getClient();
    client.runInBackground(loadSafetyNumber(client, id).then(setSafetyNumber));
  }, [id, rosterVersion]);

  return (
    <>
      <SectionHeading>Safety number</SectionHeading>
      {safetyNumber !== null && <SafetyNumberGrid safetyNumber={safetyNumber} />}
      <SectionNote>
        {`Compare this with the number that ${peer.displayName} sees. If they match, nobody else can read this chat. It changes when either of you adds or removes a device.`}
      </SectionNote>
    </>
  );
}
