/** If this much is waiting to be sent, the game has stopped reading, and queuing more would only fill memory. */
export const MAX_UNSENT_BYTES = 16 * 1024 * 1024;
