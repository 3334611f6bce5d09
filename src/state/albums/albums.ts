import { observablePrimitive } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { listAlbumItemsEndpoint, listAlbumsEndpoint } from '@protocol/albums';
import type { Attachment } from '@protocol/message-content';
import { unsealAlbum, unsealAlbumItems, type Album, type AlbumAccess } from '@/lib/albums/album-cipher';
import { albumKeyrings, type AlbumKeyring } from '@/lib/albums/album-keyring';
import type { Unsubscribe } from '@/lib/async/event-channel';
import type { Client } from '@/lib/client/client';
import { invalidateEndpoints, useEndpointQuery } from '../queries/endpoint-queries';
import { runWrite } from '../queries/writes';
import { bindSingletonRecord } from '../session/bind-singleton-record';

interface DecryptedQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

const albumKeyring$ = observablePrimitive<AlbumKeyring>({});

export function bindAlbumKeyring(client: Client): Promise<Unsubscribe> {
  return bindSingletonRecord(client, albumKeyrings, (keyring) => albumKeyring$.set(keyring ?? {}));
}

export function useAlbums(): DecryptedQuery<Album[]> {
  const keyring = useValue(albumKeyring$);
  const { data, error, refetch } = useEndpointQuery(listAlbumsEndpoint, {});
  return { data: data?.map((album) => unsealAlbum(album, keyring)), error, refetch };
}

export function useAlbumItems({ id, key }: AlbumAccess): DecryptedQuery<Attachment[]> {
  const { data, error, refetch } = useEndpointQuery(listAlbumItemsEndpoint, { albumId: id });
  return { data: data && unsealAlbumItems({ id, key }, data), error, refetch };
}

export function refreshAlbums(): Promise<void> {
  return invalidateEndpoints(listAlbumsEndpoint, listAlbumItemsEndpoint);
}

/** Resolves once the album lists show the result of `write`. */
export async function runAlbumWrite(write: (client: Client) => Promise<unknown>): Promise<void> {
  await runWrite(write);
  await refreshAlbums();
}
