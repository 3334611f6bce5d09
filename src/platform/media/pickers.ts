import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedFile } from '@/lib/media/picked-file';
import { openCachedFile } from './cached-file';

/** Asks for the original bytes, which keeps animation and transparency. */
function getPickerOptions(allowsVideo: boolean): ImagePickerOptions {
  return {
    mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  };
}

function openAssets({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => openCachedFile(uri, fileName, mimeType));
}

/** The system's photo picker runs outside the app, so it needs no permission. */
export async function pickFromLibrary(maxCount: number, allowsVideo: boolean): Promise<PickedFile[]> {
  return openAssets(
    await launchImageLibraryAsync({
      ...getPickerOptions(allowsVideo),
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    }),
  );
}

export async function pickDocuments(maxCount: number): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: maxCount > 1, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => openCachedFile(uri, name, mimeType));
}

/** Phone only. */
export async function launchSystemCamera(allowsVideo: boolean): Promise<PickedFile[] | 'permissionDenied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'permissionDenied';
  return openAssets(await launchCameraAsync(getPickerOptions(allowsVideo)));
}
