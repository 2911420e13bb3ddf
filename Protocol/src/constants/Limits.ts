import { milliseconds } from "../utils/Time";

/** The longest line, in characters, including colour codes. A longer line is broken at this length. */
export const MAX_LINE_LENGTH = 64 * 1024;

/** A cursor move can't rewrite part of a line longer than this, only all of it, because each partial edit copies the line. */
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

/** This much can be parsed well within one time slice on a phone. */
export const INFLATED_BYTES_PER_READ = 8 * 1024;

/** A subnegotiation that neither ends nor grows by a full packet in this time is assumed to have lost its IAC SE. */
export const SUBNEGOTIATION_PATIENCE = milliseconds(5000);
export const FULL_PACKET_BYTES = 1024;
