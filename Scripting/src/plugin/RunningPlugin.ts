import { installApi } from "../api/Globals";
import { LIMITS } from "../sandbox/Limits";
import type { Work } from "../sandbox/vm/Resumable";
import type { PluginHost } from "../types/PluginHost";
import type { Delay } from "../types/ScriptScheduler";
import type { Job } from "./JobQueue";
import { Runtime } from "./Runtime";
import { Script } from "./Script";

export interface PluginUsage {
	readonly peakEventSteps: number;
	readonly memoryBytes: number;
}

/** One plugin in one session. An instance is started once, and a restart creates a new one. */
export class RunningPlugin {
	private readonly script: Script;

	private runtime: Runtime | null = null;

	private lastUsage: PluginUsage = { peakEventSteps: 0, memoryBytes: 0 };

	constructor(private readonly source: string, host: PluginHost) {
		this.script = new Script(host);
	}

	get busy(): boolean {
		return this.runtime?.busy ?? false;
	}

	/** Runs the main chunk. If it doesn't finish at once, returns a delay that ends when the chunk finishes or waits, or after `patience` steps. */
	start(patience: number = LIMITS.loadWaitSteps): Delay | null {
		if (this.runtime || this.script.ended) {
			return null;
		}
		const runtime = new Runtime("plugin", () => {
			this.lastUsage = this.usage();
			this.stop();
		});
		this.runtime = runtime;
		installApi(runtime);
		return runtime.handleAndHold({}, this.loadJob(() => runtime.sandbox.startWork(this.compiling(runtime))), patience);
	}

	/** Removes all that the plugin registered. It is safe at any time, also in the middle of one of its handlers. */
	stop(): void {
		this.runtime?.close();
		this.runtime = null;
		this.script.end();
	}

	/** Measures usage, which walks the whole Lua state. After a failure, it returns the figures from the moment of the failure. */
	usage(): PluginUsage {
		const { runtime } = this;
		return runtime ? { peakEventSteps: runtime.peakEventSteps, memoryBytes: runtime.sandbox.memoryBytes() } : this.lastUsage;
	}

	private* compiling(runtime: Runtime): Work<void> {
		const mainChunk = yield* runtime.sandbox.compiling(this.source);
		runtime.afterwards(this.loadJob(() => mainChunk.start([])));
	}

	private loadJob(work: () => void): Job {
		return { script: this.script, isLoad: true, work, describe: () => ({ kind: "load" }) };
	}
}
