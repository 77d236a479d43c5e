export const mediaRoutes = {};
export const mediaRefusals = {};
export const mediaNotices = {};
