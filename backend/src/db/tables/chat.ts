import type { ConversationType, MessageKind } from '@chatpace/contract';
import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: {
    id: string;
    type: ConversationType;
    crewId: string | null;
    runId: string | null;
    rev: Generated<number>;
  };
  dmSides: { conversationId: string; userId: string; peerId: string | null };
  /** A view. */
  conversationMembers: { conversationId: string; userId: string; visibleFrom: Date | null; writable: boolean };
  photos: { id: string; uploadedBy: string | null; width: number; height: number; createdAt: Date };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    rev: number;
    senderId: string | null;
    kind: MessageKind;
    body: Generated<string>;
    refId: string | null;
    replyToId: string | null;
    mediaUrl: string | null;
    mediaWidth: number | null;
    mediaHeight: number | null;
    mentions: Generated<string[]>;
    createdAt: Date;
    editedAt: Date | null;
    deletedAt: Date | null;
  };
  reactions: { messageId: string; userId: string; emoji: string; rev: number };
  readMarkers: { conversationId: string; userId: string; seq: number };
}
