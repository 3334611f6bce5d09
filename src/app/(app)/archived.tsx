export { ArchivedChatsScreen as default } from '@/screens/chats/ArchivedChatsScreen';
