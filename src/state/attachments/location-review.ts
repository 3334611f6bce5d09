import { inspectFile } from '@/lib/media/inspect-file';
import { removeTrayItem, updateTrayItem, type TrayItem } from './tray-store';

export interface LocationQuestion {
  fileNames: string[];
  /** False when the files could not be parsed, so they may or may not hold a location. */
  isRemovable: boolean;
}

/** Null leaves the files out. */
export type LocationChoice = 'removeLocation' | 'sendUnchanged' | null;
export type AskAboutLocation = (question: LocationQuestion) => Promise<LocationChoice>;

async function applyLocationChoice(
  items: TrayItem[],
  isRemovable: boolean,
  askAboutLocation: AskAboutLocation,
): Promise<void> {
  if (items.length === 0) return;
  const choice = await askAboutLocation({ fileNames: items.map(({ file }) => file.name), isRemovable });
  for (const { id } of items) {
    if (choice === null) removeTrayItem(id);
    if (choice === 'sendUnchanged') updateTrayItem(id, { mode: 'unchangedFile' });
  }
}

/** Asks before a file is altered to remove its location, and before one that may keep a location is sent. */
export async function reviewLocations(items: TrayItem[], askAboutLocation: AskAboutLocation): Promise<void> {
  const geotaggedFiles: TrayItem[] = [];
  const unparsedMedia: TrayItem[] = [];
  for (const item of items) {
    // Preparation reports a file that cannot be read.
    const inspection = await inspectFile(item.file.source).catch(() => null);
    if (inspection?.type === 'unparsedMedia') unparsedMedia.push(item);
    if (inspection?.type === 'media' && inspection.hasLocation && item.mode === 'file')
      geotaggedFiles.push(item);
  }
  await applyLocationChoice(geotaggedFiles, true, askAboutLocation);
  await applyLocationChoice(unparsedMedia, false, askAboutLocation);
}
