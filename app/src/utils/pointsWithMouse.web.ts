export const pointsWithMouse = (): boolean => window.matchMedia('(pointer: fine)').matches;
