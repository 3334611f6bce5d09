import { randomUUID } from 'node:crypto';
import { BACKUP_ERRORS } from '@protocol/backups';
import { MIB } from '@protocol/limits';
import { beforeAll, expect, test } from 'vitest';
import { loadSodium } from '../e2ee/sodium';
import { ARCHIVE_VERSION } from './archive-format';
import { openBackupEnvelope, sealBackupEnvelope } from './backup-envelope';

const PASSPHRASE = 'café crème 42';
const archiveId = randomUUID();
const manifest = { version: ARCHIVE_VERSION, archiveId, parts: [] };
let envelope: string;

beforeAll(async () => {
  await loadSodium();
  envelope = await sealBackupEnvelope(manifest, PASSPHRASE);
});

test('the header states the version and the Argon2id parameters', () => {
  expect(JSON.parse(envelope)).toMatchObject({
    version: 1,
    manifestKey: { algorithm: 'argon2id', salt: expect.any(String), iterations: 3, memoryBytes: 64 * MIB },
  });
});

test.each([
  ['as chosen', PASSPHRASE],
  ['with decomposed accents', PASSPHRASE.normalize('NFD')],
  ['with surrounding spaces', ` ${PASSPHRASE} `],
  ['with full-width digits', 'café crème ４２'],
])('the passphrase typed %s opens the envelope', async (_description, passphrase) => {
  expect(await openBackupEnvelope({ archiveId, envelope }, passphrase)).toEqual(manifest);
});

test('a wrong passphrase is reported as such', async () => {
  await expect(openBackupEnvelope({ archiveId, envelope }, 'Café crème 42')).rejects.toMatchObject(
    BACKUP_ERRORS.wrongPassphrase,
  );
});

test.each([
  ['truncated JSON', '"}', ''],
  ['an altered manifest', '"sealedManifest":"', '"sealedManifest":"AAAA'],
  ['an excessive memory parameter', '"memoryBytes":', '"memoryBytes":99'],
])('an envelope with %s is reported as damaged', async (_description, pattern, replacement) => {
  const backup = { archiveId, envelope: envelope.replace(pattern, replacement) };
  await expect(openBackupEnvelope(backup, PASSPHRASE)).rejects.toMatchObject(BACKUP_ERRORS.backupDamaged);
});

test('an envelope of a later version asks for an update', async () => {
  const backup = { archiveId, envelope: JSON.stringify({ version: ARCHIVE_VERSION + 1 }) };
  await expect(openBackupEnvelope(backup, PASSPHRASE)).rejects.toMatchObject(BACKUP_ERRORS.archiveTooNew);
});
