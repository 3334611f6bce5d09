export { VaultScreen as default } from '@/screens/vault/VaultScreen';
