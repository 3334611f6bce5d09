export { InvitePeopleScreen as default } from '@/screens/group-info/InvitePeopleScreen';
