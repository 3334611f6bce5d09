import type { ClientCore } from '../client/client-core';
import { StorageError } from '../storage/sealed-tables';

/** An item that cannot be handled must not block its stream. A storage failure must, or the item would be lost. */
export async function isolateItemFailure(core: ClientCore, handling: Promise<void>): Promise<void> {
  try {
    await handling;
  } catch (error) {
    if (error instanceof StorageError) throw error;
    core.reportError(error);
  }
}
