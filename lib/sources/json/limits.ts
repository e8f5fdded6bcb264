export const MAX_INPUT_MEGABYTES = 64;
export const MAX_INPUT_BYTES = MAX_INPUT_MEGABYTES * 1024 * 1024;

/** Real diagnostics nest about 10 levels deep. */
export const MAX_NESTING_DEPTH = 64;
