export { AlbumsScreen as default } from '@/screens/albums/AlbumsScreen';
