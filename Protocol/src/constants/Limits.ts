import { milliseconds } from "../utils/Time";

/** In characters, colour codes included. A longer line is broken here. */
export const MAX_LINE_LENGTH = 64 * 1024;
export const MAX_LINKS_PER_LINE = 100;
export const MAX_URL_LENGTH = 2048;
export const MAX_SUBNEGOTIATION_BYTES = 1024 * 1024;

/** How deep a server's tables may nest, so that nothing which walks them can overflow the stack. */
export const MAX_NESTING = 30;

/** How many GMCP modules, and how many MSDP variables, one connection asks for. */
export const MAX_SUBSCRIPTIONS = 2000;
export const HANDSHAKE_INTERVAL = milliseconds(1000);

/** A subnegotiation that neither ends nor gains a full packet in this time has lost its end mark. */
export const SUBNEGOTIATION_PATIENCE = milliseconds(5000);
export const FULL_PACKET_BYTES = 1024;
