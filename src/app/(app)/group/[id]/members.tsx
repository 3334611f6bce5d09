export { GroupMembersScreen as default } from '@/screens/group-info/GroupMembersScreen';
