export { AlbumScreen as default } from '@/screens/albums/AlbumScreen';
