export { BlockedUsersScreen as default } from '@/screens/blocking/BlockedUsersScreen';
