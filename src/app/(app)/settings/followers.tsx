export { FollowersScreen as default } from '@/screens/profile/FollowersScreen';
