export const pushRoutes = {};
export const pushRefusals = {};
export const pushNotices = {};
