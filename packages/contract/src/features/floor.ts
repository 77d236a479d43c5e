export const floorRoutes = {};
export const floorRefusals = {};
export const floorNotices = {};
export const floorServerEvents = {};
