/** Delivers one notification to one user. Mutes and access are settled before it is called. */
export interface PushSender {
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}
