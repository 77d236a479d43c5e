export const catalogueRoutes = {};
export const catalogueRefusals = {};
export const catalogueNotices = {};
