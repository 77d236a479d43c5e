export const hostedLoginRoutes = {};
export const hostedLoginRefusals = {};
export const hostedLoginNotices = {};
