import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/lib/media/picked-file';
import { openBrowserFile } from './browser-file.web';

// Most systems declare no type for HEIC, and expo-image-picker rejects such a file in a browser.
const PHOTO_TYPES = ['image/*', '.heic', '.heif'];

async function openFileDialog(maxCount: number, acceptedTypes: string[]): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: acceptedTypes, multiple: maxCount > 1, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => (file ? [openBrowserFile(file, uri)] : []));
}

export function pickFromLibrary(maxCount: number, allowsVideo: boolean): Promise<PickedFile[]> {
  return openFileDialog(maxCount, allowsVideo ? [...PHOTO_TYPES, 'video/*'] : PHOTO_TYPES);
}

export function pickDocuments(maxCount: number): Promise<PickedFile[]> {
  return openFileDialog(maxCount, ['*/*']);
}
