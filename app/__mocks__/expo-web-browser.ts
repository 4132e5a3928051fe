import type * as WebBrowser from 'expo-web-browser';

export const openAuthSessionAsync = jest.fn<
  ReturnType<typeof WebBrowser.openAuthSessionAsync>,
  Parameters<typeof WebBrowser.openAuthSessionAsync>
>(() => Promise.resolve({ type: 'cancel' as WebBrowser.WebBrowserResultType }));
