import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema, key32Schema } from './primitives';

/** Everything needed to download, verify and decrypt one blob. */
export const blobPointerSchema = z.object({
  blobId: idSchema,
  key: key32Schema,
  digest: key32Schema,
  /** Plaintext length in bytes. */
  size: z.int().nonnegative().max(LIMITS.attachmentBytes),
});
export type BlobPointer = z.infer<typeof blobPointerSchema>;
