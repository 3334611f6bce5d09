export { ChatMediaScreen as default } from '@/screens/chat-media/ChatMediaScreen';
