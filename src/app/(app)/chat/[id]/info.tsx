export { ChatInfoScreen as default } from '@/screens/chat-info/ChatInfoScreen';
