import { toSeconds } from "@mud-client/protocol/utils/Time";
import { CALL_LIMITS } from "../api/Limits";
import { withCommas } from "../sandbox/Limits";
import type { PluginHost } from "../types/PluginHost";
import { TokenBucket } from "./TokenBucket";

const { reportBurst, reportsPerSecond, reportsPerServerEvent } = CALL_LIMITS;

const REPORT_LIMIT = `report limit passed: more than ${withCommas(reportBurst)} events, vitals, rooms and $input at once, `
	+ `or ${reportsPerSecond} a second and ${reportsPerServerEvent} for each line or message after that`;

/** Reports make other plugins work. Their rate ends a loop of handlers, and keeps one plugin from driving another past its limits. */
export class ReportRate extends TokenBucket {
	constructor(host: Pick<PluginHost, "now" | "serverEventCount">) {
		super(reportBurst, () => toSeconds(host.now()) * reportsPerSecond + host.serverEventCount() * reportsPerServerEvent, REPORT_LIMIT);
	}
}
