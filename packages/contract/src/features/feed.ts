export const feedRoutes = {};
export const feedRefusals = {};
export const feedNotices = {};
export const feedServerEvents = {};
