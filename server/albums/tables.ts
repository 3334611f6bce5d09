import type { Generated } from 'kysely';

declare module '../database/schema' {
  interface DatabaseSchema {
    albums: {
      id: string;
      ownerId: string;
      wrappedKeys: Record<string, string>;
      sealedName: string;
      createdAt: Date;
    };
    albumItems: {
      id: string;
      albumId: string;
      position: Generated<number>;
      blobId: string;
      sealedAttachment: string;
      addedAt: Date;
    };
  }
}
