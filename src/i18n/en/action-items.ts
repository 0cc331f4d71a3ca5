export const actionItems = {};
