import { t } from "@mud-client/locales";
import { type PluginUsage, RunningPlugin } from "@mud-client/scripting/plugin/RunningPlugin";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { PluginHost } from "@mud-client/scripting/types/PluginHost";
import { PRACTICE_PROFILE } from "../practice/PracticeProfile";
import type { Library } from "../storage/Library";
import type { Plugin, Profile } from "../types/Records";
import { PluginConsole } from "./PluginConsole";
import { appliesTo } from "./PluginScope";
import { type Setup, silentHost } from "./SilentHost";

interface RehearsalOutcome {
	readonly failure: PluginFailure | null;
	readonly usage: PluginUsage;
	readonly printed: readonly string[];
}

interface RehearsalHost extends Pick<PluginHost, "scheduler" | "now" | "busyChanged"> {
	readonly library: Library;
	finished(outcome: RehearsalOutcome): void;
}

const BLANK: Setup = { profile: { id: "", name: t("status:trial.name"), host: "", port: 0, characterName: null }, variables: [], pluginVariables: [] };

/**
 * Test-loads a plugin that no open session runs, so that its errors show when it is saved.
 * An error that might come from a missing variable or setting is only reported if the plugin also fails with each of its servers' saved data.
 */
export class Rehearsal {
	private running: RunningPlugin | null = null;

	private stopped = false;

	private readonly untried: Profile[];

	constructor(private readonly plugin: Plugin, private readonly host: RehearsalHost) {
		this.untried = [...host.library.profiles.items.get(), PRACTICE_PROFILE].filter(profile => appliesTo(plugin, profile.id));
	}

	get busy(): boolean {
		return this.running?.busy ?? false;
	}

	start(): void {
		this.run(BLANK, (outcome, consulted) => outcome.failure && consulted ? this.tryNextServer(outcome, false) : this.host.finished(outcome));
	}

	stop(): void {
		this.stopped = true;
		this.running?.stop();
	}

	/**
	 * Retries with the next server's data.
	 * If all fail, the first server's failure is reported, because the run with no data may have failed for the wrong reason.
	 */
	private tryNextServer(failed: RehearsalOutcome, isOnServer: boolean): void {
		const profile = this.untried.shift();
		if (!profile) {
			this.host.finished(failed);
			return;
		}
		this.host.library.profileData(profile.id).then(data => {
			const setup = { profile, variables: data.variables.entries(), pluginVariables: data.pluginVariables(this.plugin.id).entries() };
			this.run(setup, outcome => outcome.failure ? this.tryNextServer(isOnServer ? failed : outcome, true) : this.host.finished(outcome));

		// If the server's variables can't be read, the plugin gets the benefit of the doubt.
		}, () => this.stopped || this.host.finished({ ...failed, failure: null }));
	}

	private run(setup: Setup, done: (outcome: RehearsalOutcome, consulted: boolean) => void): void {
		if (this.stopped) {
			return;
		}
		const { scheduler, now, busyChanged } = this.host;
		const printed = new PluginConsole();
		let failure: PluginFailure | null = null;
		let consulted = false;
		const failed = (report: PluginFailure): void => {
			failure = report;
		};
		const noteConsulted = (): void => {
			consulted = true;
		};
		const outside = { scheduler, now, busyChanged, failed, print: (text: string) => printed.print(text) };
		const running = new RunningPlugin(this.plugin.source, silentHost(this.plugin, setup, outside, noteConsulted));
		const finish = (): void => {
			if (!this.stopped) {
				const usage = running.usage();
				running.stop();
				done({ failure, usage, printed: printed.lines.get() }, consulted);
			}
		};
		this.running = running;
		const loading = running.start(Infinity);
		if (loading) {
			loading.whenOver(finish);
		}
		else {
			finish();
		}
	}
}
