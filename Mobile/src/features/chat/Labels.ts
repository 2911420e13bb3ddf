import { shorten } from "@mud-client/scripting/utils/Shorten";
import { weigh } from "@/utils/TextCost";

/** This is about 60 ideographs. Dozens of names can be new in one frame, and each is laid out whole, however little of it shows. */
const LABEL_ALLOWANCE = 1_500;

/** A channel's or a speaker's name, as it is drawn. */
export function labelOf(name: string): string {
	return shorten(name, weigh(name, LABEL_ALLOWANCE).length);
}
