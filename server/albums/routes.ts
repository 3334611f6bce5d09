import {
  addAlbumItemEndpoint,
  addAlbumKeysEndpoint,
  createAlbumEndpoint,
  deleteAlbumEndpoint,
  listAlbumItemsEndpoint,
  listAlbumsEndpoint,
  removeAlbumItemEndpoint,
  renameAlbumEndpoint,
} from '@protocol/albums';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/transaction';
import { getUserRoom } from '../infrastructure/realtime';
import { lockOwnAccount } from '../users/profiles';
import { deleteAlbumItem, insertAlbumItem, listAlbumItems } from './album-items';
import {
  addWrappedKeys,
  deleteAlbums,
  insertAlbum,
  listAlbumIds,
  listAlbums,
  requireOwnAlbum,
} from './albums';

export function registerAlbums({ rest, database, hooks, runTransaction }: ServerContext): void {
  /** Serializes the owner's album writes, and tells the owner's devices about each. */
  function runAlbumWrite(
    ownerId: string,
    write: (transaction: Transaction) => Promise<void>,
  ): Promise<Record<string, never>> {
    return runTransaction(async (transaction) => {
      await lockOwnAccount(transaction.database, ownerId);
      await write(transaction);
      transaction.afterCommit((realtime) =>
        realtime.invalidateQueries(getUserRoom(ownerId), [listAlbumsEndpoint, listAlbumItemsEndpoint]),
      );
      return {};
    });
  }

  rest.addRoute(listAlbumsEndpoint, (_input, { userId }) => listAlbums(database, userId));

  rest.addRoute(createAlbumEndpoint, ({ albumId, ...album }, { userId }) =>
    runAlbumWrite(userId, (transaction) => insertAlbum(transaction, userId, { id: albumId, ...album })),
  );

  rest.addRoute(renameAlbumEndpoint, ({ albumId, sealedName }, { userId }) =>
    runAlbumWrite(userId, async (transaction) => {
      await requireOwnAlbum(transaction.database, userId, albumId);
      await transaction.database
        .updateTable('albums')
        .set({ sealedName })
        .where('id', '=', albumId)
        .execute();
    }),
  );

  rest.addRoute(addAlbumKeysEndpoint, ({ albumId, wrappedKeys }, { userId }) =>
    runAlbumWrite(userId, async (transaction) => {
      const album = await requireOwnAlbum(transaction.database, userId, albumId);
      await addWrappedKeys(transaction.database, album, wrappedKeys);
    }),
  );

  rest.addRoute(deleteAlbumEndpoint, ({ albumId }, { userId }) =>
    runAlbumWrite(userId, async (transaction) => {
      const ownAlbumIds = await listAlbumIds(transaction.database, userId);
      if (ownAlbumIds.includes(albumId)) await deleteAlbums(transaction.database, [albumId]);
    }),
  );

  rest.addRoute(listAlbumItemsEndpoint, async ({ albumId }, { userId }) => {
    await requireOwnAlbum(database, userId, albumId);
    return listAlbumItems(database, albumId);
  });

  rest.addRoute(addAlbumItemEndpoint, ({ albumId, ...item }, { userId }) =>
    runAlbumWrite(userId, async (transaction) => {
      await requireOwnAlbum(transaction.database, userId, albumId);
      await insertAlbumItem(transaction, albumId, item);
    }),
  );

  rest.addRoute(removeAlbumItemEndpoint, ({ albumId, blobId }, { userId }) =>
    runAlbumWrite(userId, async (transaction) => {
      await requireOwnAlbum(transaction.database, userId, albumId);
      await deleteAlbumItem(transaction.database, albumId, blobId);
    }),
  );

  hooks.accountDeletion.push(async (transaction, userId) =>
    deleteAlbums(transaction.database, await listAlbumIds(transaction.database, userId)),
  );
}
