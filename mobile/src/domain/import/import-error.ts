/** Refuses a whole file. The message is shown to the athlete. */
export class ImportError extends Error {}

/** Skips one row. The message is the reason shown to the athlete. */
export class RowError extends Error {}
