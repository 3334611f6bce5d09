export { CallHistoryScreen as default } from '@/screens/call-history/CallHistoryScreen';
