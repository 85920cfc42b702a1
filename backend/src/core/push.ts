import type { Log } from './parts';

/** Delivers one notification to one user. Mutes and access are settled before it is called. */
export interface PushSender {
  send(userId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

export interface PushDevice {
  token: string;
  platform: 'ios' | 'android';
}

/** What the module named by `PUSH_SENDER_MODULE` exports as its default. */
export type MakePushSender = (tools: {
  devicesOf: (userId: string) => Promise<PushDevice[]>;
  forgetDevice: (token: string) => Promise<void>;
  log: Log;
}) => PushSender | Promise<PushSender>;
