import { SPACING } from "#styles";

export const AVATAR_SIZE = 32;

/** The distance from the list's left edge to another member's bubble. */
export const BUBBLE_INSET = SPACING.lg + AVATAR_SIZE + SPACING.sm;

export const PHOTO_WIDTH = 240;
