import { toSeconds } from "@mud-client/protocol/utils/Time";
import { CALL_LIMITS } from "../api/Limits";
import { withCommas } from "../sandbox/Limits";
import type { PluginHost } from "../types/PluginHost";
import { TokenBucket } from "./TokenBucket";

const { reportBurst, reportsPerSecond, reportsPerServerEvent } = CALL_LIMITS;

const REPORT_LIMIT = `report limit passed: more than ${withCommas(reportBurst)} events, vitals, rooms and $input at once, `
	+ `or ${reportsPerSecond} a second and ${reportsPerServerEvent} for each line or message after that`;

/**
 * Limits how often a plugin can report events, vitals and rooms.
 * Reports run other plugins' handlers, so the limit ends loops and stops one plugin from pushing another past its limits.
 */
export class ReportRate extends TokenBucket {
	constructor(host: Pick<PluginHost, "now" | "serverEventCount">) {
		super(reportBurst, () => toSeconds(host.now()) * reportsPerSecond + host.serverEventCount() * reportsPerServerEvent, REPORT_LIMIT);
	}
}
