import type { Units } from '@chatpace/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authId: Generated<string>;
    email: string;
    displayName: string | null;
    avatarId: string | null;
    timeZone: string;
    timeZonePinned: Generated<boolean>;
    units: Units;
    notifyMessages: Generated<boolean>;
    notifyMentions: Generated<boolean>;
    notifyDms: Generated<boolean>;
    notifyReminders: Generated<boolean>;
    notifyRunChanges: Generated<boolean>;
    createdAt: Date;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    pushToken: string | null;
    pushPlatform: 'ios' | 'android' | null;
    createdAt: Date;
  };
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: Date };
  throttles: { keyHash: string; used: number; resetsAt: Date };
  writeKeys: { keyHash: string; usedAt: Date };
  blocks: { userId: string; blockedId: string };
}
