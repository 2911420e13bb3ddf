export const VAR = "\x01";
export const VAL = "\x02";
export const TABLE_OPEN = "\x03";
export const TABLE_CLOSE = "\x04";
export const ARRAY_OPEN = "\x05";
export const ARRAY_CLOSE = "\x06";
