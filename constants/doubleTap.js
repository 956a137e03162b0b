/** A second press this soon after the first, and this near to it, is half of a double tap. */
export const DOUBLE_TAP_MS = 400;

/** In points, across and down. It stops short of the middle of a neighbouring control. */
export const DOUBLE_TAP_REACH = 32;
