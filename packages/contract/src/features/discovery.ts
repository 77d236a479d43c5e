export const discoveryRoutes = {};
export const discoveryRefusals = {};
export const discoveryNotices = {};
