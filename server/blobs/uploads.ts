import { BLOB_ERRORS, BLOBS_PATH, MAX_BLOB_BYTES } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { DAY_MS } from '@protocol/limits';
import { idSchema } from '@protocol/primitives';
import { Metadata, Server as TusServer } from '@tus/server';
import type { FileStore } from '@tus/file-store';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/transaction';
import { parseInput } from '../infrastructure/request-errors';
import { lockOwnAccount } from '../users/profiles';

export const QUOTA_WINDOW_MS = 30 * DAY_MS;

export const blobParametersSchema = z.object({ blobId: idSchema });

const creationHeadersSchema = z.object({
  'upload-length': z.coerce.number().int().positive(),
  // The client chooses the id, so that a message can name its blob before the upload.
  'upload-metadata': z
    .string()
    .regex(/^blobId [A-Za-z0-9+/]{48}$/)
    .transform((header) => Metadata.parse(header).blobId)
    .pipe(idSchema),
});

async function reserveBlob(
  { database, now }: Transaction,
  blob: { id: string; ownerId: string; byteCount: number },
  quotaBytes: number,
): Promise<void> {
  if (blob.byteCount > MAX_BLOB_BYTES) throw new ApiError(BLOB_ERRORS.blobTooLarge);
  await lockOwnAccount(database, blob.ownerId);
  const { usedBytes } = await database
    .selectFrom('uploadUsage')
    .select(sql<number>`coalesce(sum(byte_count), 0)::bigint`.as('usedBytes'))
    .where('userId', '=', blob.ownerId)
    .where('createdAt', '>', new Date(now.getTime() - QUOTA_WINDOW_MS))
    .executeTakeFirstOrThrow();
  if (usedBytes + blob.byteCount > quotaBytes) throw new ApiError(BLOB_ERRORS.uploadQuotaExceeded);

  // Only the owner of an unfinished upload may start it again; a finished blob is never overwritten.
  const reserved = await database
    .insertInto('blobs')
    .values({ ...blob, createdAt: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ byteCount: blob.byteCount, createdAt: now })
        .where('blobs.ownerId', '=', blob.ownerId)
        .where('blobs.completedAt', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();
  if (!reserved) throw new ApiError(BLOB_ERRORS.blobIdTaken);
  await database
    .insertInto('uploadUsage')
    .values({ userId: blob.ownerId, byteCount: blob.byteCount, createdAt: now })
    .execute();
}

/**
 * The tus resumable upload protocol, behind authentication, ownership and quota checks.
 * No linked device is required, because profile setup uploads the avatar before there is one.
 */
export function registerUploadRoutes(
  scope: FastifyInstance,
  context: ServerContext,
  datastore: FileStore,
): void {
  const { rest, database, clock, rateLimiter, runTransaction, services, tasks } = context;

  async function markCompleted(blobId: string): Promise<void> {
    await database
      .updateTable('blobs')
      .set({ completedAt: new Date(clock.now()) })
      .where('id', '=', blobId)
      .execute();
  }

  const tus = new TusServer({
    path: BLOBS_PATH,
    datastore,
    relativeLocation: true,
    // CORS headers come from the HTTP server's own policy.
    allowedOrigins: () => false,
    namingFunction: (_request, metadata) => String(metadata?.blobId),
    onUploadFinish: (_request, upload) => tasks.trackTask(markCompleted(upload.id)).then(() => ({})),
  });

  async function delegateToTus(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    for (const [name, value] of Object.entries(reply.getHeaders()))
      if (value !== undefined) reply.raw.setHeader(name, value);
    reply.hijack();
    await tus.handle(request.raw, reply.raw);
  }

  async function authorizeCreation(request: FastifyRequest): Promise<void> {
    const { userId } = await rest.authenticateRequest(request);
    await rateLimiter.consumePoints('upload', userId);
    const headers = parseInput(creationHeadersSchema, request.headers);
    const blob = { id: headers['upload-metadata'], ownerId: userId, byteCount: headers['upload-length'] };
    await runTransaction((transaction) => reserveBlob(transaction, blob, services.uploadQuotaBytes));
  }

  async function authorizeContinuation(request: FastifyRequest): Promise<void> {
    const { userId } = await rest.authenticateRequest(request);
    const { blobId } = parseInput(blobParametersSchema, request.params);
    const blob = await database.selectFrom('blobs').selectAll().where('id', '=', blobId).executeTakeFirst();
    const isAllowed = blob?.completedAt ? request.method === 'HEAD' : blob?.ownerId === userId;
    if (!blob || !isAllowed) throw new ApiError(BLOB_ERRORS.blobUnavailable);

    if (request.method === 'HEAD' && !blob.completedAt) {
      // The process may have died between writing the last byte and recording it.
      const upload = await datastore.getUpload(blobId).catch(() => null);
      if (upload?.offset === blob.byteCount) await markCompleted(blobId);
    }
  }

  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
  // tus itself is not tracked: it never settles a request that its client aborts.
  scope.post(
    BLOBS_PATH,
    { preHandler: (request) => tasks.trackTask(authorizeCreation(request)) },
    delegateToTus,
  );
  scope.route({
    method: ['HEAD', 'PATCH'],
    url: `${BLOBS_PATH}/:blobId`,
    preHandler: (request) => tasks.trackTask(authorizeContinuation(request)),
    handler: delegateToTus,
  });
}
