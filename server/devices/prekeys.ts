import type { AgreementPublicKey, PrekeyBundle, SignedPrekey } from '@protocol/devices';
import { LIMITS } from '@protocol/limits';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/transaction';

export async function publishPrekeys(
  { database }: Transaction,
  deviceId: string,
  { signedPrekey, oneTimePrekeys }: { signedPrekey: SignedPrekey; oneTimePrekeys: AgreementPublicKey[] },
): Promise<void> {
  await database.updateTable('devices').set({ signedPrekey }).where('id', '=', deviceId).execute();
  await sql`
    insert into one_time_prekeys (device_id, public_key)
    select ${deviceId}, unnest(${oneTimePrekeys}::text[])
    limit ${LIMITS.oneTimePrekeysPerDevice} - (select count(*) from one_time_prekeys where device_id = ${deviceId})
    on conflict do nothing`.execute(database);
}

/** Returns a bundle for each of `deviceIds` that is a linked device of one of `ownerIds`. */
export async function claimPrekeyBundles(
  database: Database,
  deviceIds: string[],
  ownerIds: string[],
): Promise<PrekeyBundle[]> {
  const { rows } = await sql<PrekeyBundle>`
    with requested as (
      select * from devices where id = any(${deviceIds}) and user_id = any(${ownerIds}) and revoked_at is null
    ), chosen as materialized (
      select prekey.* from requested, lateral (
        select * from one_time_prekeys where device_id = requested.id limit 1 for update skip locked
      ) prekey
    ), claimed as (
      delete from one_time_prekeys where (device_id, public_key) in (select device_id, public_key from chosen)
      returning device_id, public_key
    )
    select
      json_build_object('id', id, 'userId', user_id, 'identity', identity) as device,
      signed_prekey,
      claimed.public_key as one_time_prekey
    from requested left join claimed on claimed.device_id = requested.id`.execute(database);
  return rows;
}
