// Small helpers that the front ends share with the engine.
export { Alarm } from "../clock/Alarm";
export { nextTurn } from "../clock/NextTurn";
export { Emitter } from "../utils/Emitter";
export { describeError } from "../utils/Errors";
export { Live } from "../utils/Live";
export { readDecimal } from "../utils/Numbers";
export { RingBuffer } from "../utils/RingBuffer";
