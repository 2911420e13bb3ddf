import { t } from "@mud-client/locales";
import { SendRate } from "@mud-client/scripting/plugin/SendRate";
import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import type { FailureEvent } from "@mud-client/scripting/types/PluginFailure";
import type { Commands } from "../session/Commands";
import type { Clock } from "../types/Platform";
import type { ScriptFailure, ScriptOwner } from "../types/Session";

interface RuleSendsHost {
	readonly clock: Clock;
	readonly commands: Commands;
	fail(failure: ScriptFailure): void;
}

type SendingRule = Omit<ScriptOwner, "kind"> & { readonly body: string };

/** Runs the commands of a session's triggers and timers, and switches off a rule that sends too fast, such as a trigger that matches its own echo. */
export class RuleSends {
	/** An edit makes a new record, and so a fresh allowance. */
	private readonly rates = new WeakMap<SendingRule, SendRate>();

	constructor(private readonly host: RuleSendsHost) {}

	run(kind: "trigger" | "timer", rule: SendingRule, captures: readonly string[] | null, describe: () => FailureEvent): void {
		const { clock, commands } = this.host;
		const rate = this.rates.get(rule) ?? new SendRate(clock);
		this.rates.set(rule, rate);
		const limit = rate.remaining();
		const count = commands.runBody(rule.body, captures, limit);
		if (count <= limit) {
			rate.use(count);
			return;
		}
		const message = t("status:sendsTooFast", { burst: LIMITS.sendBurst, rate: LIMITS.sendsPerSecond });
		this.host.fail({ kind, id: rule.id, name: rule.name, failure: { message, line: null, traceback: "", hint: null, event: describe() } });
	}
}
