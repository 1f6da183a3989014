export const sentAlerts = {};
