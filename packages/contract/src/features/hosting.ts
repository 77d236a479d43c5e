export const hostingRoutes = {};
export const hostingRefusals = {};
export const hostingNotices = {};
export const hostingServerEvents = {};
