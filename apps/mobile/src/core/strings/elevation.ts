export const elevation = {};
