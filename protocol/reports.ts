import { z } from 'zod';
import { defineEndpoint } from './contract';
import { LIMITS } from './limits';
import { emptySchema, idSchema } from './primitives';

const reportReasonSchema = z.enum(['spam', 'harassment', 'harmful', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reportSubjectSchema = z.union([
  z.object({
    kind: z.literal('message'),
    id: idSchema,
    /** The reporter's decrypted copy, with the names of its attachments. The server cannot verify it. */
    text: z.string().max(2 * LIMITS.messageTextBytes),
  }),
  z.object({ kind: z.enum(['person', 'group', 'post', 'comment']), id: idSchema }),
]);
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

/** Reporting the same subject again replaces the earlier report. */
export const fileReportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/reports',
  input: z.object({ subject: reportSubjectSchema, reason: reportReasonSchema }),
  output: emptySchema,
});
