import type { Audience, PostKind } from '@protocol/feed';
import type { Attachment } from '@protocol/message-content';
import type { GeneratedAlways, JSONColumnType } from 'kysely';

declare module '../database/schema' {
  interface DatabaseSchema {
    /** Posts and stories. `seq` is their order of publication. */
    posts: {
      id: string;
      seq: GeneratedAlways<number>;
      kind: PostKind;
      authorId: string;
      audience: Audience['type'];
      groupId: string | null;
      text: string;
      media: JSONColumnType<Attachment[]>;
      createdAt: Date;
      expiresAt: Date | null;
    };
    postReactions: { postId: string; userId: string; emoji: string; createdAt: Date };
    comments: {
      id: string;
      seq: GeneratedAlways<number>;
      postId: string;
      authorId: string;
      text: string;
      createdAt: Date;
    };
    storyViews: { storyId: string; viewerId: string };
  }
}
