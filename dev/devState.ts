// What the dev server tells the browser's panel.

export interface LoggedPush {
  id: number;
  userId: string;
  displayName: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface DevState {
  logins: { id: string; email: string; displayName: string | null }[];
  mails: { to: string; subject: string; text: string }[];
  pushes: LoggedPush[];
}
