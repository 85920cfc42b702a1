import type { MuteLevel } from '@chatpace/contract';

export interface NotificationTables {
  mutes: { conversationId: string; userId: string; level: MuteLevel; until: Date | null };
  reminders: { runId: string; userId: string; sendAt: Date; sentAt: Date | null };
}
