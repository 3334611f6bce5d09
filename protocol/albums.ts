import { z } from 'zod';
import { defineEndpoint } from './contract';
import { defineErrors } from './errors';
import { KIB } from './limits';
import { createTextSchema, emptySchema, idSchema } from './primitives';

export const ALBUM_LIMITS = {
  nameLength: 60,
  albumsPerAccount: 200,
  itemsPerAlbum: 2000,
  wrappedKeysPerAlbum: 256,
} as const;

export const ALBUM_ERRORS = defineErrors({
  albumNotFound: [404, 'This album is no longer there.'],
  albumLimitReached: [409, `You can have ${ALBUM_LIMITS.albumsPerAccount} albums. Delete one first.`],
  albumFull: [409, `An album can hold ${ALBUM_LIMITS.itemsPerAlbum.toLocaleString('en')} photos and videos.`],
});

/** Checked on devices only: the server receives the name encrypted. */
export const albumNameSchema = createTextSchema({
  label: 'Name',
  maxLength: ALBUM_LIMITS.nameLength,
  isRequired: true,
});

const sealedNameSchema = z.base64().max(16 * KIB);

/** By keyring key id: the album's key, encrypted under that keyring key. */
const wrappedKeysSchema = z
  .record(idSchema, z.base64().max(128))
  .refine((wrappedKeys) => Object.keys(wrappedKeys).length <= ALBUM_LIMITS.wrappedKeysPerAlbum);

/** An item is identified by the blob of its photo or video, so adding it twice has no effect. */
const sealedAlbumItemSchema = z.object({ blobId: idSchema, sealedAttachment: z.base64().max(128 * KIB) });
export type SealedAlbumItem = z.infer<typeof sealedAlbumItemSchema>;

const newAlbumItemSchema = sealedAlbumItemSchema.extend({ thumbnailBlobId: idSchema.optional() });
export type NewAlbumItem = z.infer<typeof newAlbumItemSchema>;

const sealedAlbumSchema = z.object({
  id: idSchema,
  wrappedKeys: wrappedKeysSchema,
  sealedName: sealedNameSchema,
  itemCount: z.int(),
  latestItem: sealedAlbumItemSchema.nullable(),
});
export type SealedAlbum = z.infer<typeof sealedAlbumSchema>;

const albumAddressSchema = z.object({ albumId: idSchema });

/** Newest first. */
export const listAlbumsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/albums',
  input: emptySchema,
  output: z.array(sealedAlbumSchema),
});

export const createAlbumEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/albums/:albumId',
  input: albumAddressSchema.extend({ wrappedKeys: wrappedKeysSchema, sealedName: sealedNameSchema }),
  output: emptySchema,
});

export const renameAlbumEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/albums/:albumId/name',
  input: albumAddressSchema.extend({ sealedName: sealedNameSchema }),
  output: emptySchema,
});

/** Adds to the album's wrapped keys. Existing ones never change. */
export const addAlbumKeysEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/albums/:albumId/keys',
  input: albumAddressSchema.extend({ wrappedKeys: wrappedKeysSchema }),
  output: emptySchema,
});

export const deleteAlbumEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/albums/:albumId',
  input: albumAddressSchema,
  output: emptySchema,
});

/** Newest first. */
export const listAlbumItemsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/albums/:albumId/items',
  input: albumAddressSchema,
  output: z.array(sealedAlbumItemSchema),
});

export const addAlbumItemEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/albums/:albumId/items',
  input: albumAddressSchema.extend(newAlbumItemSchema.shape),
  output: emptySchema,
});

export const removeAlbumItemEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/albums/:albumId/items/:blobId',
  input: albumAddressSchema.extend({ blobId: idSchema }),
  output: emptySchema,
});
