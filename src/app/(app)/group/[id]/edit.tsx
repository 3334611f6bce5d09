export { EditGroupScreen as default } from '@/screens/group-form/EditGroupScreen';
