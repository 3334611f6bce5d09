import { sql } from 'kysely';
import { outboxItems } from '@/lib/outbox/outbox-items';
import { createDeviceFactory, type TestDevice } from '../support/test-device';
import { createTestGroup } from '../support/test-groups';
import type { TestServer } from '../support/test-server';

/** Records, independently of the delivery code, which devices were entitled to each entry when it was committed. */
export function installEntitlementAudit(server: TestServer) {
  return sql`
    create table entitlements (entry_id uuid, device_id uuid, primary key (device_id, entry_id));
    create function record_entitlements() returns trigger language plpgsql as $$
    begin
      insert into entitlements
      select new.id, devices.id from conversation_members join devices using (user_id)
      where conversation_id = new.conversation_id and left_seq is null and revoked_at is null;
      return null;
    end $$;
    create trigger entries_audit after insert on entries for each row execute function record_entitlements()`.execute(
    server.context.database,
  );
}

/** Three people with their devices, a direct chat for each pair, and one group that Alice owns. */
export class World {
  /** The linked devices. */
  devices: TestDevice[] = [];
  groupId = '';
  ownerId = '';
  /** By entry id: the plaintext of everything that was ever queued. */
  readonly payloads = new Map();
  /** By message id: the device that wrote it. */
  readonly authors = new Map<string, TestDevice>();
  /** Devices whose storage fails until they restart. */
  readonly crashedDevices = new Set<TestDevice>();
  readonly deviceFactory;

  constructor(readonly server: TestServer) {
    this.deviceFactory = createDeviceFactory(server);
  }

  async setUp() {
    const people = [];
    for (const name of ['Alice', 'Bob', 'Carol']) people.push(await this.addDevice(name));
    for (const person of people)
      for (const other of people) if (other !== person) await person.openChatWith(other);
    this.ownerId = people[0].userId;
    this.groupId = await createTestGroup(people[0], [people[1]], { sharesHistory: false });
    await people[0].sendText(this.groupId, 'first');
  }

  async addDevice(owner: string | TestDevice) {
    const device = await this.deviceFactory.createDevice(owner);
    this.devices.push(device);
    this.recordPayloads(device);
    return device;
  }

  async restartDevice(device: TestDevice) {
    await device.restart();
    this.crashedDevices.delete(device);
    this.recordPayloads(device);
    device.client.socket.connect();
  }

  private recordPayloads(device: TestDevice) {
    device.client.events.storeChanged.addListener((changes) => {
      for (const [id, item] of changes.getRecordChanges(outboxItems)) {
        if (item?.type !== 'entry') continue;
        this.payloads.set(id, item.payload);
        if (item.payload.kind === 'message') this.authors.set(id, device);
      }
    });
  }
}
