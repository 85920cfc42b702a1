import { useRef, useState } from 'react';
import { explain } from '../services/failure';

/** For what needs a connection. It runs once at a time, and tells why it failed. */
export function useOnlineAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onFailed?: (reason: string) => void,
) {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  const running = useRef(false);

  async function attempt(...args: Args) {
    running.current = true;
    setState({ busy: true });
    const error = await action(...args).then(() => undefined, explain);
    running.current = false;
    setState({ busy: false, error });
    if (error) onFailed?.(error);
  }

  return { ...state, run: (...args: Args) => void (running.current || attempt(...args)) };
}
