import { newActivityEvent, type Activity } from '@protocol/activity';
import type { Conversation } from '@protocol/conversations';
import { lookUpProfilesEndpoint } from '@protocol/users';
import { coalesceCalls } from '../async/coalesce-calls';
import type { Client } from '../client/client';
import { getUnreadBoundarySeq, isConversationMuted } from '../conversations/conversation-status';
import { accountStates, conversations } from '../conversations/stored-conversations';
import { describeMessage } from '../messages/describe-message';
import { loadMessages } from '../messages/message-queries';
import { SINGLETON_ID } from '../storage/collection';
import type { StoreChanges } from '../storage/store-changes';
import type { Message } from '../storage/stored-message';
import { describeActivity, type AppNotification, type NotificationPreferences } from './app-notification';

export interface NotifierOptions {
  getPreferences(): NotificationPreferences;
  /** The chat that the user is looking at right now. */
  getVisibleConversationId(): string | null;
  showNotification(notification: AppNotification): void;
  dismissNotification(id: string): void;
}

/** Decides what is announced. A chat has one notification, under its own id, for its latest unread message. */
export class Notifier {
  private readonly receivedMessages: Message[] = [];
  /** By conversation id. */
  private readonly announcedMessageIds = new Map<string, string>();
  private readonly changedConversationIds = new Set<string>();
  private readonly announcedActivityIds = new Set<string>();
  private readonly updateMessageNotifications = coalesceCalls(async () => {
    await this.announceReceivedMessages();
    await this.dismissObsoleteNotifications();
  });

  constructor(
    private readonly client: Client,
    private readonly options: NotifierOptions,
  ) {
    client.socket.addListener(newActivityEvent, (activity) =>
      client.runInBackground(this.announceActivity(activity)),
    );
    client.events.storeChanged.addListener((changes) => this.handleStoreChanges(changes));
    client.events.messageReceived.addListener((message) => {
      this.receivedMessages.push(message);
      client.runInBackground(this.updateMessageNotifications());
    });
  }

  /** The socket and a push gateway can both report the same activity. */
  async announceActivity(activity: Activity): Promise<void> {
    const { id, actorName, subject } = activity;
    if (this.announcedActivityIds.has(id)) return;
    this.announcedActivityIds.add(id);

    const { kind, ...content } = describeActivity(activity);
    const conversation =
      subject.kind === 'missedCall' &&
      (await this.client.store.getRecord(conversations, subject.conversationId));
    if (conversation && this.isSilenced(conversation)) return;
    if (this.options.getPreferences()[kind])
      this.options.showNotification({ id, title: actorName, ...content });
  }

  private handleStoreChanges(changes: StoreChanges): void {
    const conversationIds = [
      ...changes.getRecordChanges(conversations).keys(),
      ...changes.listMessageConversationIds(),
    ];
    for (const conversationId of conversationIds) this.changedConversationIds.add(conversationId);
    if (conversationIds.length > 0) this.client.runInBackground(this.updateMessageNotifications());
  }

  private isSilenced(conversation: Conversation): boolean {
    return (
      conversation.id === this.options.getVisibleConversationId() ||
      isConversationMuted(conversation, this.client.serverTime.now())
    );
  }

  private async announceReceivedMessages(): Promise<void> {
    const account = await this.client.store.getRecord(accountStates, SINGLETON_ID);
    const messages = this.receivedMessages
      .splice(0)
      .filter(({ senderId }) => !account?.blockedUserIds.includes(senderId));
    const latestMessageIds = new Map(messages.map(({ conversationId, id }) => [conversationId, id]));
    for (const [conversationId, messageId] of latestMessageIds)
      await this.announceMessage(conversationId, messageId);
  }

  private async announceMessage(conversationId: string, messageId: string): Promise<void> {
    const preferences = this.options.getPreferences();
    const conversation = await this.client.store.getRecord(conversations, conversationId);
    if (!conversation || this.isSilenced(conversation)) return;
    if (!preferences[conversation.kind === 'direct' ? 'directMessages' : 'groupMessages']) return;
    const message = await this.findUnreadMessage(messageId);
    if (!message) return;

    this.announcedMessageIds.set(conversationId, messageId);
    this.options.showNotification({
      id: conversationId,
      title: await this.loadTitle(conversation, message.senderId),
      body: preferences.messageText ? describeMessage(message) : 'New message',
      path: `/chat/${conversationId}`,
    });
  }

  /** The text of a message must not stay on a lock screen after it was deleted, or read on another device. */
  private async dismissObsoleteNotifications(): Promise<void> {
    for (const conversationId of this.changedConversationIds) {
      this.changedConversationIds.delete(conversationId);
      const messageId = this.announcedMessageIds.get(conversationId);
      if (!messageId || (await this.findUnreadMessage(messageId))) continue;
      this.announcedMessageIds.delete(conversationId);
      this.options.dismissNotification(conversationId);
    }
  }

  private async findUnreadMessage(messageId: string): Promise<Message | undefined> {
    const [message] = await loadMessages(this.client, [messageId]);
    if (message?.body.type !== 'content') return undefined;
    const conversation = await this.client.store.getRecord(conversations, message.conversationId);
    return conversation && (message.seq ?? 0) > getUnreadBoundarySeq(conversation) ? message : undefined;
  }

  private async loadTitle(conversation: Conversation, senderId: string): Promise<string> {
    if (conversation.kind === 'direct') return conversation.peer.displayName;
    const { profiles, rest } = this.client;
    const storedSender = await profiles.loadProfile(senderId);
    const [sender] = storedSender
      ? [storedSender]
      : await rest.callEndpoint(lookUpProfilesEndpoint, { userIds: [senderId] }).catch(() => []);
    return sender ? `${sender.displayName} in ${conversation.group.name}` : conversation.group.name;
  }
}
