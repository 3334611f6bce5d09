import { listOwnDeviceKeysEndpoint } from '@protocol/devices';
import { sendControlRequest, type Control, type ControlHeader, type ControlScope } from '@protocol/entries';
import { z } from 'zod';
import type { ClientCore } from '../client/client-core';
import { decodePlaintext, encodePlaintext } from '../e2ee/plaintext';
import { generateId } from '../e2ee/sodium';
import type { PairwiseCipher } from '../keys/pairwise-cipher';
import type { StoreTransaction } from '../storage/store-transaction';

/** A kind of encrypted device-to-device payload. It is accepted only in its own scope. */
export interface ControlDefinition<Schema extends z.ZodType = z.ZodType> {
  type: string;
  scope: ControlScope;
  schema: Schema;
}

export function defineControl<Schema extends z.ZodType>(
  definition: ControlDefinition<Schema>,
): ControlDefinition<Schema> {
  return definition;
}

export interface ControlAddress {
  /** Required outside scope `self`. */
  conversationId?: string;
  /** Required in scope `call`. */
  callId?: string;
  /** Defaults to the user's other devices. */
  deviceIds?: string[];
}

const controlPayloadSchema = z.object({ type: z.string(), data: z.unknown() });

export interface OutgoingControl {
  header: ControlHeader;
  deviceIds: string[] | null;
  payload: z.infer<typeof controlPayloadSchema>;
}

export function buildControl<Schema extends z.ZodType>(
  { type, scope }: ControlDefinition<Schema>,
  data: z.input<Schema>,
  { conversationId, callId, deviceIds }: ControlAddress,
): OutgoingControl {
  return {
    header: {
      id: generateId(),
      kind: 'control',
      scope,
      conversationId: conversationId ?? null,
      callId: callId ?? null,
    },
    deviceIds: deviceIds ?? null,
    payload: { type, data },
  };
}

/** Runs in the transaction that stores the ratchet step. Use `transaction.afterCommit` for other effects. */
type ControlHandler<Data> = (
  transaction: StoreTransaction,
  data: Data,
  control: Control,
) => void | Promise<void>;

export class Controls {
  private readonly handlers = new Map<string, ControlHandler<unknown>>();

  constructor(
    private readonly core: ClientCore,
    private readonly pairwise: PairwiseCipher,
  ) {}

  addHandler<Schema extends z.ZodType>(
    definition: ControlDefinition<Schema>,
    handler: ControlHandler<z.output<Schema>>,
  ): void {
    this.handlers.set(`${definition.scope}/${definition.type}`, async (transaction, rawData, control) => {
      const data = definition.schema.safeParse(rawData);
      if (data.success) await handler(transaction, data.data, control);
    });
  }

  /** Sends now, once. For a control that must survive being offline, use `enqueueControl`. */
  async sendControl({ header, deviceIds, payload }: OutgoingControl): Promise<void> {
    const recipientIds = deviceIds ?? (await this.listOtherOwnDeviceIds());
    const envelopes = await this.pairwise.encryptForDevices(header, recipientIds, encodePlaintext(payload));
    if (envelopes.length > 0) await this.core.socket.sendRequest(sendControlRequest, { header, envelopes });
  }

  async dispatchControl(
    transaction: StoreTransaction,
    control: Control,
    plaintext: Uint8Array,
  ): Promise<void> {
    if (control.scope === 'self' && control.senderId !== this.core.userId) return;
    const payload = decodePlaintext(plaintext, controlPayloadSchema);
    if (payload)
      await this.handlers.get(`${control.scope}/${payload.type}`)?.(transaction, payload.data, control);
  }

  private async listOtherOwnDeviceIds(): Promise<string[]> {
    const devices = await this.core.rest.callEndpoint(listOwnDeviceKeysEndpoint, {});
    return devices.map(({ id }) => id).filter((id) => id !== this.core.device.id);
  }
}
