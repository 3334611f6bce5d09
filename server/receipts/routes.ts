import { setTimeout as sleep } from 'node:timers/promises';
import {
  deliveredEvent,
  ownReadEvent,
  readEvent,
  reportDeliveredRequest,
  reportReadRequest,
  type Watermark,
} from '@protocol/receipts';
import { sql } from 'kysely';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/schema';
import { Batcher } from '../infrastructure/batcher';
import { getUserRoom } from '../infrastructure/realtime';
import { advanceLogCursors, loadLowestWatermarks, raiseWatermarks, type WatermarkKind } from './watermarks';

const COALESCING_WINDOW_MS = 250;
const MAX_REPORTS_PER_FLUSH = 20_000;

interface ReceiptReport {
  caller: Caller;
  kind: WatermarkKind;
  rowIds: number[];
  watermarks: Watermark[];
}

async function deleteMailboxRows(database: Database, reports: ReceiptReport[]): Promise<void> {
  const rowIds = reports.flatMap((report) => report.rowIds);
  if (rowIds.length === 0) return;
  const deviceIds = reports.flatMap((report) => report.rowIds.map(() => report.caller.deviceId));
  await sql`
    delete from mailbox using unnest(${deviceIds}::uuid[], ${rowIds}::bigint[]) as stored (device_id, id)
    where mailbox.device_id = stored.device_id and mailbox.id = stored.id`.execute(database);
}

async function flushWatermarks(
  { database, realtime, runTransaction }: ServerContext,
  kind: WatermarkKind,
  reports: ReceiptReport[],
): Promise<void> {
  const reported = reports
    .filter((report) => report.kind === kind)
    .flatMap(({ caller, watermarks }) => watermarks.map((watermark) => ({ ...watermark, ...caller })));
  if (reported.length === 0) return;

  // Each statement locks several rows, so it needs the deadlock retry of `runTransaction`.
  const raised = await runTransaction((transaction) =>
    raiseWatermarks(transaction.database, kind, reported, transaction.now),
  );
  if (kind === 'delivered')
    await runTransaction((transaction) => advanceLogCursors(transaction.database, reported));
  else
    for (const { userId, ...watermark } of raised)
      realtime.emitEvent(getUserRoom(userId), ownReadEvent, watermark);

  const conversationIds = raised.map(({ conversationId }) => conversationId);
  for (const { rooms, payload } of await loadLowestWatermarks(database, kind, conversationIds)) {
    realtime.emitEvent(rooms, kind === 'read' ? readEvent : deliveredEvent, payload);
  }
}

export function registerReceipts(context: ServerContext): void {
  const batcher = new Batcher<ReceiptReport, Record<string, never>>({
    maxBatchSize: MAX_REPORTS_PER_FLUSH,
    waitForItems: () => sleep(COALESCING_WINDOW_MS),
    async processBatch(reports) {
      // Watermarks first: if the process dies in between, the rows are delivered and reported again.
      await flushWatermarks(context, 'delivered', reports);
      await flushWatermarks(context, 'read', reports);
      await deleteMailboxRows(context.database, reports);
      return reports.map(() => ({}));
    },
  });
  context.sockets.addHandler(reportDeliveredRequest, (input, caller) =>
    batcher.submitItem({ ...input, caller, kind: 'delivered' }),
  );
  context.sockets.addHandler(reportReadRequest, (input, caller) =>
    batcher.submitItem({ ...input, caller, kind: 'read', rowIds: [] }),
  );
}
