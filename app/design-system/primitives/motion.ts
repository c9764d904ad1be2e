export const durationsMs = {
  entrance: 240,
  stagger: 45,
  sheetIn: 300,
  sheetOut: 200,
  countUp: 700,
} as const;

export const PRESSED_SCALE = 0.97;

export const SPRING = { damping: 22, stiffness: 320, mass: 0.7 } as const;
