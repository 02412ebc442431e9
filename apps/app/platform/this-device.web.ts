export const thisDevice: { name?: string; isBrowser: boolean; isInChatApp: boolean } = {
  isBrowser: true,
  // Google refuses to sign anyone in from the browser inside Messenger, Facebook or Instagram.
  isInChatApp: /FBAN|FBAV|FB_IAB|Instagram/.test(navigator.userAgent),
};
