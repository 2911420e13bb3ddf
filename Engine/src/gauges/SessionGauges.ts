import type { Json } from "@mud-client/protocol/types/Json";
import type { Collection } from "../storage/Collection";
import type { GaugeBar } from "../types/Records";
import { Live } from "../utils/Live";
import { type GaugeReading, messageCarrying, readGauge } from "./GaugeReading";

/** A profile's gauges, read from one session's variables. */
export class SessionGauges {
	readonly readings = new Live<readonly GaugeReading[]>(() => this.bars().map(bar => readGauge(bar, this.variable)));

	constructor(
		private readonly saved: Collection<GaugeBar>,
		private readonly profileId: string,
		private readonly variable: (name: string) => Json | undefined
	) {}

	/** The GMCP and MSDP messages that would carry the gauges' values. */
	wantedMessages(): string[] {
		return this.bars().flatMap(bar => [bar.valueVar, bar.maxVar]).flatMap(name => messageCarrying(name) ?? []);
	}

	private bars(): GaugeBar[] {
		return this.saved.items.get().filter(bar => bar.profileId === this.profileId);
	}
}
