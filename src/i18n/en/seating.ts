export const seating = {};
