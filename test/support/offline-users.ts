import { randomUUID } from 'node:crypto';
import { generateOwnDevice, signPrekey } from '@/lib/e2ee/device-identity';
import { generateAgreementKeyPair, loadSodium } from '@/lib/e2ee/sodium';
import { generateSecretToken, hashSecretToken } from '../../server/auth/secret-tokens';
import { createTestIdentity } from './test-device';
import type { TestServer } from './test-server';

function generateDeviceRow(userId: string, now: Date) {
  const device = generateOwnDevice(userId);
  const signedPrekey = signPrekey(device, generateAgreementKeyPair().publicKey);
  return {
    id: device.id,
    userId,
    identity: device.identity,
    signedPrekey,
    name: 'Seeded',
    platform: 'web' as const,
    addedAt: now,
    lastActiveAt: now,
  };
}

/** Inserts accounts whose devices have valid published keys but run no client. `token` acts as the first device. */
export async function seedOfflineUsers(
  server: TestServer,
  {
    userCount,
    devicesPerUser = 1,
    prekeysPerDevice = 1,
  }: { userCount: number; devicesPerUser?: number; prekeysPerDevice?: number },
) {
  await loadSodium();
  const { database } = server.context;
  const now = new Date(server.clock.now());
  const users = Array.from({ length: userCount }, (_, index) => ({
    userId: randomUUID(),
    token: generateSecretToken(),
    identity: createTestIdentity(`Member ${index + 1}`),
  }));
  const devices = users.flatMap(({ userId }) =>
    Array.from({ length: devicesPerUser }, () => generateDeviceRow(userId, now)),
  );
  const prekeys = devices.flatMap(({ id }) =>
    Array.from({ length: prekeysPerDevice }, () => ({
      deviceId: id,
      publicKey: generateAgreementKeyPair().publicKey,
    })),
  );
  const sessions = users.map(({ userId, token }, index) => ({
    tokenHash: hashSecretToken(token),
    userId,
    deviceId: devices[index * devicesPerUser]?.id,
    createdAt: now,
  }));

  await database
    .insertInto('users')
    .values(
      users.map(({ userId, identity }) => ({ id: userId, ...identity, createdAt: now, lastSeenAt: now })),
    )
    .execute();
  await database.insertInto('devices').values(devices).execute();
  await database.insertInto('oneTimePrekeys').values(prekeys).execute();
  await database.insertInto('sessions').values(sessions).execute();
  return users;
}
