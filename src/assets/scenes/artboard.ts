export const ARTBOARD_WIDTH = 400;
export const ARTBOARD_HEIGHT = 260;

/** The y coordinate of the hiker's feet and of the foreground's base. */
export const GROUND_Y = 240;

/** Artwork below this y coordinate is visible at every scene height. */
export const SKYLINE_Y = 30;

/** The y coordinate of the top of the tallest scene. */
export const CEILING_Y = -420;
