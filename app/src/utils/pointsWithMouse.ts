/** Whether the main pointer is a mouse, which cannot swipe. */
export const pointsWithMouse = (): boolean => false;
