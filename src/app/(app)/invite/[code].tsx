export { InviteLinkScreen as default } from '@/screens/group-preview/InviteLinkScreen';
