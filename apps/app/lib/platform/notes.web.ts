export const notes = localStorage;
