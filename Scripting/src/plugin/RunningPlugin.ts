import { installApi } from "../api/Globals";
import type { PluginHost } from "../types/PluginHost";
import { Runtime } from "./Runtime";
import { Script } from "./Script";

export interface PluginUsage {
	readonly peakEventSteps: number;
	readonly memoryBytes: number;
}

/** One plugin in one session. It starts once; a restart is a new one. */
export class RunningPlugin {
	private readonly script: Script;

	private runtime: Runtime | null = null;

	private peakEventSteps = 0;

	constructor(private readonly source: string, host: PluginHost) {
		this.script = new Script(host);
	}

	start(): void {
		if (this.runtime || this.script.ended) {
			return;
		}
		const runtime = new Runtime("plugin", () => this.stop());
		this.runtime = runtime;
		installApi(runtime);
		runtime.load({
			script: this.script,
			work: () => void runtime.sandbox.compile(this.source).call([]),
			describe: () => ({ kind: "load" })
		});
	}

	/** Removes all that the plugin registered. It is safe at any time, also in the middle of one of its handlers. */
	stop(): void {
		this.peakEventSteps = this.runtime?.peakEventSteps ?? this.peakEventSteps;
		this.runtime?.sandbox.close();
		this.runtime = null;
		this.script.end();
	}

	usage(): PluginUsage {
		return { peakEventSteps: this.runtime?.peakEventSteps ?? this.peakEventSteps, memoryBytes: this.runtime?.sandbox.memoryBytes() ?? 0 };
	}
}
