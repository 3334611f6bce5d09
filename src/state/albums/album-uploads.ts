import { observable } from '@legendapp/state';
import type { Unsubscribe } from '@/lib/async/event-channel';
import { confirmAppUnloadWhile } from '@/platform/app-unload';

/** By album id: how much of a running upload is done, from 0 to 1. */
export const albumUploadProgress$ = observable<Record<string, number | undefined>>({});

export function bindAlbumUploads(): Unsubscribe {
  return confirmAppUnloadWhile(() =>
    Object.values(albumUploadProgress$.peek()).some((fraction) => fraction !== undefined),
  );
}
