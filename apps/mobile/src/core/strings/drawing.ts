export const drawing = { tabNames: ['A', 'B', 'C'] };
