/** `message` is written for the athlete. */
export class GpxError extends Error {}
