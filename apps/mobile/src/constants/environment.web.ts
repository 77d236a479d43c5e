export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL || window.location.origin).replace(/\/+$/, "");

export const LINK_BASE: string = "/app";
