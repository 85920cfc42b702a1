import type { Pushes, PushTarget } from '../../../src/device/device';

/** What the system would hold on a phone. The desk's banner reads it. */
export const tray: { openConversationId: string | null; open?: (target: PushTarget) => void } = {
  openConversationId: null,
};

const TOKEN = 'tab:pushToken';

export const pushes: Pushes = {
  async address(ask) {
    if (ask) sessionStorage.setItem(TOKEN, crypto.randomUUID());
    const pushToken = sessionStorage.getItem(TOKEN);
    return pushToken ? { pushToken, platform: 'android' } : null;
  },
  onOpen(open) {
    tray.open = open;
    return () => (tray.open = undefined);
  },
  setOpenConversation: (conversationId) => (tray.openConversationId = conversationId),
  clear: async () => sessionStorage.removeItem(TOKEN),
};
