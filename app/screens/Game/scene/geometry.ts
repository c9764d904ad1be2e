/** Distances in the scene, which is drawn at this size and then scaled to fit the screen. */
export const STAGE_WIDTH = 390;
/** From the bottom edge to the top of a wall's two-line label. */
export const STAGE_HEIGHT = 330;
/** The height of the ground, including the part behind the panel. */
export const GROUND_Y = 92;
/** The left edge of an obstacle at which the runner has stopped. */
export const OBSTACLE_X = 204;

const WALL_SPACING = 380;
// The guardian is already visible behind the last wall.
const GUARDIAN_SPACING = 96;

/** Returns the distance at which the runner stops for a prompt. Index -1 is the start. */
export function getStopDistance(promptIndex: number, wallCount: number): number {
  return promptIndex < wallCount
    ? (promptIndex + 1) * WALL_SPACING
    : wallCount * WALL_SPACING + GUARDIAN_SPACING;
}
