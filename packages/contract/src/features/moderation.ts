export const moderationRoutes = {};
export const moderationRefusals = {};
export const moderationNotices = {};
