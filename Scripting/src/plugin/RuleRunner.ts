import { installApi } from "../api/Globals";
import { applyResult, describeLine, viewOf } from "../api/LineValue";
import type { Sandbox } from "../sandbox/Sandbox";
import type { LuaFunction } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import type { FailureEvent } from "../types/PluginFailure";
import type { LineEvent, PluginHost } from "../types/PluginHost";
import { atOnce } from "../utils/AtOnce";
import type { Job } from "./JobQueue";
import { Runtime } from "./Runtime";
import { Script } from "./Script";

/**
 * `text` and `captures` are locals, so that a timer started by a script still sees its own line.
 * The preamble has no line break, so line numbers stay correct.
 */
const PREAMBLE = "local text, captures = ...; ";

/** A script up to this length is compiled without a pause, so that on its first run, too, what it sends comes before the commands after it. */
const LONGEST_COMPILED_AT_ONCE = 32 * 1024;

/** Scripts are told apart by object identity. */
export interface RuleScript {
	readonly source: string;
	readonly host: PluginHost;
}

interface Hit {
	readonly text: string;
	readonly captures: readonly string[];
	readonly describe: () => FailureEvent;
}

interface LoadedScript {
	readonly script: Script;
	body: LuaFunction | null;
}

/** Runs the scripts of all a session's triggers, aliases and timers. They share one Lua state, because making a state for each is too slow for a thousand. */
export class RuleRunner {
	private readonly loaded = new Map<RuleScript, LoadedScript>();

	/** Compiled scripts, by their source. Long trigger lists often repeat a few scripts, and compiling one costs as much as running it many times. */
	private readonly bodies = new Map<string, { readonly body: LuaFunction; users: number }>();

	private runtime: Runtime | null = null;

	run(rule: RuleScript, event: LineEvent, captures: readonly string[]): void {
		const runtime = this.runtime ?? this.createRuntime();
		const line = viewOf(event);
		const job = this.jobFor(runtime, rule, { text: line.text, captures, describe: () => describeLine(line) });
		job.finish = result => applyResult(result, event, runtime.sandbox);
		const delay = runtime.handleAndHold(event, job);
		if (delay) {
			event.waitFor(delay);
		}
	}

	/** For an alias or a timer, which has no line to change or to hold back. */
	runWithoutLine(rule: RuleScript, cause: FailureEvent & { kind: "input" | "timer" }, captures: readonly string[]): void {
		this.queue(rule, { text: cause.kind === "input" ? cause.text : "", captures, describe: () => cause });
	}

	/** Removes all that one script registered. */
	forget(rule: RuleScript): void {
		this.loaded.get(rule)?.script.end();
		this.loaded.delete(rule);
	}

	/** Discards the Lua state, with every script's globals and registrations. The next script to run creates a new one. */
	stop(): void {
		this.discardState();
	}

	/** Returns the jobs that had yet to run, apart from those of forgotten scripts. */
	private discardState(): Job[] {
		const unstarted = this.runtime?.close().filter(job => !job.script.ended) ?? [];
		this.runtime = null;
		this.loaded.forEach((_entry, rule) => this.forget(rule));
		return unstarted;
	}

	/** Exceeding a limit destroys the shared state. The jobs of other scripts that were still queued are retried in a new one. */
	private createRuntime(): Runtime {
		const runtime = new Runtime("trigger", () => {
			if (runtime.sandbox.stopped) {
				this.discardState().forEach(job => job.retry?.());
			}
		});
		installApi(runtime);
		this.runtime = runtime;
		return runtime;
	}

	private queue(rule: RuleScript, hit: Hit): void {
		const runtime = this.runtime ?? this.createRuntime();
		runtime.handle(hit, this.jobFor(runtime, rule, hit));
	}

	private jobFor(runtime: Runtime, rule: RuleScript, hit: Hit): Job {
		const entry = this.loadedFor(rule);
		const job: Job = {
			script: entry.script,
			work: () => {
				if (!entry.body && rule.source.length > LONGEST_COMPILED_AT_ONCE) {
					runtime.sandbox.startWork(this.compilingFor(job, entry, rule.source, runtime));
					return;
				}
				entry.body ??= atOnce(this.compiling(rule.source, entry.script, runtime.sandbox));
				entry.body.start([hit.text, hit.captures]);
			},
			retry: () => this.queue(rule, hit),
			describe: hit.describe
		};
		return job;
	}

	/** Gives a script its body, and then has the job run again. */
	private* compilingFor(job: Job, entry: LoadedScript, source: string, runtime: Runtime): Work<void> {
		entry.body = yield* this.compiling(source, entry.script, runtime.sandbox);
		runtime.afterwards(job);
	}

	private* compiling(source: string, user: Script, sandbox: Sandbox): Work<LuaFunction> {
		const shared = this.bodies.get(source) ?? { body: yield* sandbox.compiling(PREAMBLE + source), users: 0 };
		this.bodies.set(source, shared);
		shared.body.hold();
		shared.users++;
		user.own(() => {
			if (--shared.users === 0) {
				shared.body.release();
				this.bodies.delete(source);
			}
		});
		return shared.body;
	}

	private loadedFor(rule: RuleScript): LoadedScript {
		let entry = this.loaded.get(rule);
		if (!entry || entry.script.ended) {
			entry = { script: new Script(rule.host), body: null };
			this.loaded.set(rule, entry);
		}
		return entry;
	}
}
