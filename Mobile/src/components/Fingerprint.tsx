import type { ReactNode } from "react";
import { AppText } from "./AppText";

/** Eight bytes, which fit the narrowest phone. */
const ROW = /(?:\w\w:){7}\w\w/g;

/** A certificate's fingerprint, in rows that are easy to compare. */
export function Fingerprint({ value }: { value: string }): ReactNode {
	return <AppText variant="code" selectable>{value.match(ROW)?.join("\n")}</AppText>;
}
