export { EditProfileScreen as default } from '@/screens/me/EditProfileScreen';
