import { milliseconds } from "../utils/Time";

/** In characters, colour codes included. A longer line is broken here. */
export const MAX_LINE_LENGTH = 64 * 1024;

/** A longer line can be rewritten whole but not in part, since each such edit copies it. */
export const MAX_EDITED_LENGTH = 1024;
export const MAX_LINKS_PER_LINE = 100;
export const MAX_URL_LENGTH = 2048;
export const MAX_SUBNEGOTIATION_BYTES = 1024 * 1024;

/** How deep a server's tables may nest, so that nothing which walks them can overflow the stack. */
export const MAX_NESTING = 30;

/** How many GMCP modules, and how many MSDP variables, one connection asks for. */
export const MAX_SUBSCRIPTIONS = 2000;
export const HANDSHAKE_INTERVAL = milliseconds(1000);

/** How many TTYPE, CHARSET and MSSP messages are read in each interval. A server that asks without end gets no more answers. */
export const MAX_SETUP_REQUESTS = 100;
export const SETUP_REQUEST_INTERVAL = milliseconds(1000);

/** Small enough to parse well within a slice on a phone. */
export const INFLATED_BYTES_PER_READ = 8 * 1024;

/** A subnegotiation that neither ends nor gains a full packet in this time has lost its end mark. */
export const SUBNEGOTIATION_PATIENCE = milliseconds(5000);
export const FULL_PACKET_BYTES = 1024;
