// The browser's own elements, which cost a move less than their wrappers.
export const Svg = 'svg';
export const Path = 'path';
