const query = new URLSearchParams(location.search);

/** A setting in the page's address, which holds for this tab from then on. */
function tabSetting(name: string) {
  const given = query.get(name);
  if (given !== null) sessionStorage.setItem(`tab:${name}`, given);
  return sessionStorage.getItem(`tab:${name}`);
}

export const serverUrl = tabSetting('server') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
/** Shows the app with no dev panel. */
export const bare = tabSetting('bare') !== null;
/** Stands for the Play Store's install referrer. */
export const referrer = query.get('referrer');
