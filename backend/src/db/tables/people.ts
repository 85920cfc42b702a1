export interface PeopleTables {
  /** A view. */
  acquaintances: { userId: string; otherId: string };
  presence: { userId: string; processId: string; expiresAt: Date };
  reports: {
    id: string;
    reporterId: string | null;
    reportedId: string;
    messageId: string | null;
    messageText: string | null;
    reason: string;
    createdAt: Date;
  };
}
