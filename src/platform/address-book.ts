import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { AddressBookResult } from './address-book-types';

/** Asks for the permission on first use. Reads no field other than emails. */
export async function readAddressBookEmails(): Promise<AddressBookResult> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const contacts = await Contact.getAllDetails([ContactField.EMAILS]);
  const emails = contacts.flatMap((contact) => contact.emails ?? []).flatMap(({ address }) => address ?? []);
  return { status: 'granted', emails };
}
