export type SaveResult =
  'savedToLibrary' | 'savedToDirectory' | 'downloaded' | 'cancelled' | 'permissionDenied';
