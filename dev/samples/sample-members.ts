import { join } from 'node:path';
import { updatePrivacySettingsEndpoint } from '@protocol/privacy';
import type { Client } from '@/lib/client/client';
import { connectAndSynchronize, linkNodeClient } from '../node-client/open-node-client';

const DISPLAY_NAMES = { noor: 'Noor', ivo: 'Ivo', mei: 'Mei', kenji: 'Kenji', amara: 'Amara' };

/** By handle. */
export type SampleMembers = Record<keyof typeof DISPLAY_NAMES, Client>;

/** Runs the sample members on the real client. Their devices persist in `dataDirectory`. */
export async function startSampleMembers(serverUrl: string, dataDirectory: string): Promise<SampleMembers> {
  const entries = Object.entries(DISPLAY_NAMES).map(async ([handle, displayName]) => {
    const client = await linkNodeClient(
      { handle, displayName },
      { serverUrl, directory: join(dataDirectory, handle) },
    );
    await connectAndSynchronize(client);
    await client.rest.callEndpoint(updatePrivacySettingsEndpoint, { isLastSeenVisible: true });
    return [handle, client];
  });
  return Object.fromEntries(await Promise.all(entries)) as SampleMembers;
}
