export const COMMAND = { EOR: 239, SE: 240, NOP: 241, GA: 249, SB: 250, WILL: 251, WONT: 252, DO: 253, DONT: 254, IAC: 255 } as const;

export const OPTION = { ECHO: 1, SGA: 3, TTYPE: 24, EOR: 25, NAWS: 31, CHARSET: 42, MSDP: 69, MSSP: 70, MCCP2: 86, GMCP: 201 } as const;

/** The first byte of TTYPE's SEND and of CHARSET's REQUEST. */
export const REQUEST = 1;

export const HIGHEST_PORT = 65535;
