export {
  isGone,
  queryClient,
  readCached,
  refresh,
  refreshEverything,
  setCached,
  updateCached,
  updateCachedItems,
} from "./api/cache";
export { call, requestAsUser } from "./api/call";
export { CallError } from "./api/CallError";
export { serverNow } from "./api/serverClock";
export { serverUrl } from "./api/serverUrl";
export { acceptGrant, setMe, signOut } from "./api/session";
export { haptics } from "./device/haptics";
export { shareLink } from "./device/shareLink";
export { chooseLanguage, currentLanguage, i18n, useLanguageChoice } from "./i18n/language";
export { emit, socket } from "./realtime/socket";
export { createUserStore } from "./storage/createUserStore";
export { DEVICE_KEY_PREFIX, onSignOut } from "./storage/userStorage";
