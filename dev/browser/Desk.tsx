import type { Credentials } from '@chatpace/contract';
import { type ReactNode, useEffect, useState } from 'react';
import type { DevState, LoggedPush } from '../devState';
import { bare, serverUrl } from './launch';
import { Panel } from './Panel';
import { tray } from './standIns/pushes';

const POLL_MS = 1000;
const BANNER_MS = 5000;

const signedInId = () => (JSON.parse(sessionStorage.getItem('credentials') ?? 'null') as Credentials | null)?.user.id;

/** A phone-sized app, with this tab's pushes as banners and the dev panel beside it. */
export function Desk({ children }: { children: ReactNode }) {
  const [state, setState] = useState<DevState & { userId?: string }>();
  const [banner, setBanner] = useState<LoggedPush>();

  useEffect(() => {
    let seenId: number | undefined;
    async function poll() {
      const next = (await (await fetch(`${serverUrl}/dev/state`)).json()) as DevState;
      const userId = signedInId();
      const fresh = next.pushes.find(
        (push) =>
          push.id > (seenId ?? Infinity) &&
          push.userId === userId &&
          push.data.conversationId !== tray.openConversationId,
      );
      seenId = next.pushes[0]?.id ?? 0;
      if (fresh) setBanner(fresh);
      if (!bare) setState({ ...next, userId });
    }
    void Promise.allSettled([poll()]);
    const timer = setInterval(() => void Promise.allSettled([poll()]), POLL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setBanner(undefined), BANNER_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  return (
    <div className="desk">
      <main className="phone">
        {children}
        {banner && (
          <button
            className="banner"
            onClick={() => {
              tray.open?.(banner.data);
              setBanner(undefined);
            }}
          >
            <b>{banner.title}</b> {banner.body}
          </button>
        )}
      </main>
      {state && <Panel {...state} />}
    </div>
  );
}
