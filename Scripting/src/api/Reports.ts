import type { Json } from "@mud-client/protocol/types/Json";
import { encodeText } from "@mud-client/protocol/utils/TextCodec";
import type { Arguments } from "../arguments/Arguments";
import { aRoomReport, aVitalsReport } from "../arguments/GameReports";
import { STEP_COSTS, stepsToCopy } from "../plugin/Costs";
import type { Runtime } from "../plugin/Runtime";
import { CALL_LIMITS } from "./Limits";

export const EVENT_PREFIX = "$event";

/** Runs a call that may advance a walk, and charges the walk's commands to the script. A walk would otherwise bypass the send limit. */
export function chargeSends<Result>({ script }: Runtime, act: () => Result): Result {
	const before = script.host.sentCommandCount();
	const result = act();
	script.sends.use(script.host.sentCommandCount() - before);
	return result;
}

export function chargeReport({ script, sandbox }: Runtime): void {
	sandbox.spend(STEP_COSTS.report);
	script.reports.use(1);
}

export function reportVitals(args: Arguments, runtime: Runtime): void {
	const vitals = args.required(2, aVitalsReport);
	chargeReport(runtime);
	runtime.script.host.reportVitals(vitals);
}

export function reportRoom(args: Arguments, runtime: Runtime): void {
	const room = args.required(2, aRoomReport);
	chargeReport(runtime);
	chargeSends(runtime, () => runtime.script.host.reportRoom(room));
}

export function reportEvent(event: { name: string; data: Json | undefined }, args: Arguments, runtime: Runtime): void {
	const body = JSON.stringify(event.data ?? null);
	runtime.sandbox.spend(stepsToCopy(body));
	if (body.length > CALL_LIMITS.eventBytes || encodeText(body, "utf-8").length > CALL_LIMITS.eventBytes) {
		throw args.error(1, `an event's data may be ${CALL_LIMITS.eventBytes / 1024} KiB as JSON`);
	}
	chargeReport(runtime);
	runtime.script.host.reportEvent({ name: `${EVENT_PREFIX}.${event.name}`, data: event.data });
}
