import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/layout/OfflineBanner';
import { SegmentSwitch } from '@/components/forms/SegmentSwitch';
import { Screen } from '@/components/layout/Screen';
import { useConversation } from '@/state/chats';
import { ChatNotFound } from '../conversation/ChatNotFound';
import { FilesSection } from './FilesSection';
import { LinksSection } from './LinksSection';
import { MediaSection } from './MediaSection';

const SECTIONS = [
  { value: 'media', label: 'Media', Section: MediaSection },
  { value: 'files', label: 'Files', Section: FilesSection },
  { value: 'links', label: 'Links', Section: LinksSection },
] as const;

export function ChatMediaScreen(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const conversation = useConversation(id);
  if (!conversation) return <ChatNotFound />;
  const { value, Section } = SECTIONS.find((option) => option.value === section) ?? SECTIONS[0];
  return (
    <Screen title="Chat media" backHref={`/chat/${id}`}>
      <SegmentSwitch
        label="Chat media"
        options={SECTIONS}
        value={value}
        onChange={(selected) => router.setParams({ section: selected })}
      />
      <OfflineBanner />
      <Section key={id} conversationId={id} />
    </Screen>
  );
}
