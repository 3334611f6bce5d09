import { LIMITS } from '@protocol/limits';
import { enforceFileLimits } from '@/lib/media/file-limits';
import type { PickedFile } from '@/lib/media/picked-file';
import { pickDocuments, pickFromLibrary } from '@/platform/media/pickers';
import { showPopup } from '@/state/popups';
import { Dialog } from '../popups/Dialog';
import { showPermissionRefusal } from '../popups/show-permission-refusal';
import { captureMedia } from './capture-media';

export type Picker = 'library' | 'camera' | 'files';

async function openPicker(picker: Picker, maxCount: number, allowsVideo: boolean): Promise<PickedFile[]> {
  if (picker === 'library') return pickFromLibrary(maxCount, allowsVideo);
  if (picker === 'files') return pickDocuments(maxCount);
  const result = await captureMedia(allowsVideo);
  if (result !== 'permissionDenied') return result;
  await showPermissionRefusal(
    'camera',
    "Without the camera you can't take photos in Fernline. You can still choose ones you already have.",
  );
  return [];
}

/** Returns the files within the size and count limits, and tells the user about the rest. */
export function acceptFilesWithinLimits(files: PickedFile[], maxCount: number): PickedFile[] {
  const { acceptedFiles, refusals } = enforceFileLimits(files, maxCount);
  if (refusals.length > 0) {
    const title = files.length === 1 ? 'That file is too large' : "Some files weren't added";
    void showPopup(title, (close) => (
      <Dialog
        title={title}
        message={refusals.join('\n')}
        dismissLabel="Close"
        onDismiss={() => close(null)}
      />
    ));
  }
  return acceptedFiles;
}

/** Empty when the user cancels. Browsers open a picker only in response to a press. */
export async function pickFiles(
  picker: Picker,
  maxCount: number = LIMITS.attachmentsPerMessage,
  { allowsVideo = true } = {},
): Promise<PickedFile[]> {
  return acceptFilesWithinLimits(await openPicker(picker, maxCount, allowsVideo), maxCount);
}
