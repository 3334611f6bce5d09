export { CreateGroupScreen as default } from '@/screens/group-form/CreateGroupScreen';
