import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import type { PluginHost } from "../types/PluginHost";
import { BriefWork } from "./BriefWork";
import { ReportRate } from "./ReportRate";
import { SendRate } from "./SendRate";
import { SustainedWork } from "./SustainedWork";

const QUOTA_NAMES = {
	handlers: { limit: "handler", counted: "live handlers" },
	timers: { limit: "timer", counted: "live timers" },
	waits: { limit: "wait", counted: "waits at once" },
	widgets: { limit: "widget", counted: "widgets" },
	echoesPerEvent: { limit: "echo", counted: "lines echoed in one event" }
} as const;

export type Quota = keyof typeof QUOTA_NAMES;

/** A plugin, or one rule's script: what it has registered, and how much of each limit it uses. */
export class Script {
	readonly sustainedWork: SustainedWork;

	readonly briefWork: BriefWork;

	readonly sends: SendRate;

	readonly reports: ReportRate;

	ended = false;

	private readonly used: Record<Quota, number> = { handlers: 0, timers: 0, waits: 0, widgets: 0, echoesPerEvent: 0 };

	private readonly registrations = new Set<Cancel>();

	constructor(readonly host: PluginHost) {
		this.sustainedWork = new SustainedWork(host);
		this.briefWork = new BriefWork(this.sustainedWork);
		this.sends = new SendRate(host);
		this.reports = new ReportRate(host);
	}

	beginEvent(): void {
		this.used.echoesPerEvent = 0;
	}

	remaining(quota: Quota): number {
		return LIMITS[quota] - this.used[quota];
	}

	require(quota: Quota, count: number): void {
		if (count > this.remaining(quota)) {
			const { limit, counted } = QUOTA_NAMES[quota];
			throw new LimitError(`${limit} limit passed: more than ${LIMITS[quota]} ${counted}`);
		}
	}

	use(quota: Quota, count: number): void {
		this.require(quota, count);
		this.used[quota] += count;
	}

	giveBack(quota: Quota): void {
		this.used[quota]--;
	}

	/** Registers `cancel` to be called when the script ends, unless `disown` removes it first. */
	own(cancel: Cancel): void {
		this.registrations.add(cancel);
	}

	disown(cancel: Cancel): void {
		this.registrations.delete(cancel);
	}

	end(): void {
		this.ended = true;
		this.registrations.forEach(cancel => cancel());
		this.registrations.clear();
	}
}
