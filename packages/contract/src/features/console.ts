export const consoleRoutes = {};
export const consoleRefusals = {};
export const consoleNotices = {};
