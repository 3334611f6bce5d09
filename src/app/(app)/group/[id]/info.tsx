export { GroupInfoScreen as default } from '@/screens/group-info/GroupInfoScreen';
