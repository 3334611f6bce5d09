export type AddressBookResult =
  { status: 'granted'; emails: string[] } | { status: 'denied' | 'unsupported' };
