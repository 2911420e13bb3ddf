import { t } from "@mud-client/locales";
import { SendRate } from "@mud-client/scripting/plugin/SendRate";
import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import type { FailureEvent } from "@mud-client/scripting/types/PluginFailure";
import type { Clock } from "../types/Platform";
import type { ScriptFailure, ScriptOwner } from "../types/Session";

interface RuleSendsHost {
	readonly clock: Clock;
	readonly commands: { runBody(body: string, captures: readonly string[] | null, limit: number): number };
	fail(failure: ScriptFailure): void;
}

type SendingRule = Omit<ScriptOwner, "kind"> & { readonly body: string };

/** Runs the commands of a session's triggers and timers, and switches off a rule that sends too fast, such as a trigger that matches its own echo. */
export class RuleSends {
	/** Rates are kept by rule id, so that a rule can't reset its allowance by switching its own group off and on. */
	private readonly rates = new Map<string, SendRate>();

	constructor(private readonly host: RuleSendsHost) {}

	run(kind: "trigger" | "timer", rule: SendingRule, captures: readonly string[] | null, describe: () => FailureEvent): void {
		const { clock, commands } = this.host;
		const rate = this.rates.get(rule.id) ?? new SendRate(clock);
		this.rates.set(rule.id, rate);
		const limit = rate.remaining();
		const count = commands.runBody(rule.body, captures, limit);
		if (count <= limit) {
			rate.use(count);
			return;
		}
		this.rates.delete(rule.id);
		const message = t("status:sendsTooFast", { burst: LIMITS.sendBurst, rate: LIMITS.sendsPerSecond });
		this.host.fail({ kind, id: rule.id, name: rule.name, failure: { message, line: null, traceback: "", hint: null, event: describe() } });
	}
}
