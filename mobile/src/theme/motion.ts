/** In milliseconds. */
export const durations = { press: 80, content: 220, sheet: 380, fill: 800, toast: 6_000 } as const;
