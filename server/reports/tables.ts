import type { ReportReason, ReportSubject } from '@protocol/reports';

declare module '../database/schema' {
  interface DatabaseSchema {
    reports: {
      reporterId: string;
      subjectKind: ReportSubject['kind'];
      subjectId: string;
      /** The person, the author, or the owner of the group. */
      reportedUserId: string;
      groupId: string | null;
      reason: ReportReason;
      /** The subject's text at the time of the report. */
      content: string;
      createdAt: Date;
    };
  }
}
