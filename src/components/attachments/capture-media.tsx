// Metro resolves each extension in turn, so this file must share the extension of its browser twin.
export { launchSystemCamera as captureMedia } from '@/platform/media/pickers';
