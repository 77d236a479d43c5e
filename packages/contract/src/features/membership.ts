export const membershipRoutes = {};
export const membershipRefusals = {};
export const membershipNotices = {};
