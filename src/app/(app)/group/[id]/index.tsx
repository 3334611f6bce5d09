export { GroupPreviewScreen as default } from '@/screens/group-preview/GroupPreviewScreen';
