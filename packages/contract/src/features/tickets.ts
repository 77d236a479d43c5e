export const ticketRoutes = {};
export const ticketRefusals = {};
export const ticketNotices = {};
