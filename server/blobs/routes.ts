import { mkdir } from 'node:fs/promises';
import send from '@fastify/send';
import { BLOB_ERRORS, BLOBS_PATH } from '@protocol/blobs';
import { ApiError } from '@protocol/errors';
import { HOUR_MS, MINUTE_MS } from '@protocol/limits';
import { FileStore } from '@tus/file-store';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { parseInput } from '../infrastructure/request-errors';
import { deleteUnreferencedBlobs } from './garbage-collection';
import { blobParametersSchema, QUOTA_WINDOW_MS, registerUploadRoutes } from './uploads';

export async function registerBlobs(context: ServerContext): Promise<void> {
  const { http, rest, database, jobs, clock, tasks } = context;
  const { blobDirectory } = context.services;
  await mkdir(blobDirectory, { recursive: true });
  await http.register(async (scope) =>
    registerUploadRoutes(scope, context, new FileStore({ directory: blobDirectory })),
  );

  /** Returns the blob id. */
  async function authorizeDownload(request: FastifyRequest): Promise<string> {
    const { userId } = await rest.authenticateCaller(request);
    const { blobId } = parseInput(blobParametersSchema, request.params);
    const blob = await database
      .selectFrom('blobs')
      .select(['completedAt', 'isPostMedia'])
      .where('id', '=', blobId)
      .executeTakeFirst();
    const isReadable =
      blob?.completedAt && (!blob.isPostMedia || (await context.hooks.canReadPostMedia(userId, blobId)));
    if (!isReadable) throw new ApiError(BLOB_ERRORS.blobUnavailable);
    return blobId;
  }

  http.get(`${BLOBS_PATH}/:blobId`, { exposeHeadRoute: false }, async (request, reply) => {
    // The reply is not tracked: Fastify never settles one that its client aborts.
    const blobId = await tasks.trackTask(authorizeDownload(request));
    const { statusCode, headers, stream } = await send(request.raw, `/${blobId}`, { root: blobDirectory });
    if (statusCode === BLOB_ERRORS.blobUnavailable.status) throw new ApiError(BLOB_ERRORS.blobUnavailable);
    return reply.status(statusCode).headers(headers).header('cache-control', 'no-store').send(stream);
  });

  jobs.addJob('delete unreferenced blobs', MINUTE_MS, () => deleteUnreferencedBlobs(context));
  jobs.addJob('delete expired upload usage', HOUR_MS, () =>
    database
      .deleteFrom('uploadUsage')
      .where('createdAt', '<', new Date(clock.now() - QUOTA_WINDOW_MS))
      .execute(),
  );
}
