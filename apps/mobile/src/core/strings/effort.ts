export const effort = {};
