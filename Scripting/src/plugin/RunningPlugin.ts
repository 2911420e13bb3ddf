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

	private lastUsage: PluginUsage = { peakEventSteps: 0, memoryBytes: 0 };

	constructor(private readonly source: string, host: PluginHost) {
		this.script = new Script(host);
	}

	start(): void {
		if (this.runtime || this.script.ended) {
			return;
		}
		const runtime = new Runtime("plugin", () => {
			this.lastUsage = this.usage();
			this.stop();
		});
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
		this.runtime?.sandbox.close();
		this.runtime = null;
		this.script.end();
	}

	/** It walks the whole state. After a failure it gives the figures at that moment. */
	usage(): PluginUsage {
		const { runtime } = this;
		return runtime ? { peakEventSteps: runtime.peakEventSteps, memoryBytes: runtime.sandbox.memoryBytes() } : this.lastUsage;
	}
}
