/** A game that leaves this much unread has stopped listening, and more would only fill memory. */
export const MAX_UNSENT_BYTES = 16 * 1024 * 1024;
