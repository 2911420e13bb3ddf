import { OPTION } from "../constants/Telnet";
import type { OptionHandler } from "../telnet/OptionHandler";

/** EOR (RFC 885) needs only agreeing to: the server then marks its prompts with the EOR command. */
export const END_OF_RECORD: OptionHandler = { code: OPTION.EOR, sides: "both" };
