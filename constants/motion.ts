// Reanimated skips each of these animations when the reduced motion setting is on.

export const DURATIONS_MS = { card: 320, sheet: 260, bar: 650, fade: 180 } as const;

export const PRESSED_SCALE = 0.98;
export const PRESS_SPRING = { damping: 18, stiffness: 320, mass: 0.6 } as const;
