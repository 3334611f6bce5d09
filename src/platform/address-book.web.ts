import type { AddressBookResult } from './address-book-types';

export async function readAddressBookEmails(): Promise<AddressBookResult> {
  return { status: 'unsupported' };
}
