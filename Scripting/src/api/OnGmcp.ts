import type { GameMessage } from "@mud-client/protocol/types/GameData";
import { aName, unknownName, type Check } from "../arguments/Checks";
import { STEP_COSTS } from "../plugin/Costs";
import { HandlerRegistration } from "../plugin/HandlerRegistration";
import type { Job } from "../plugin/JobQueue";
import type { FailureEvent } from "../types/PluginFailure";
import type { Call } from "./Call";
import { CLIENT_MESSAGES, CLIENT_PREFIX } from "./ClientValues";
import { handleFor, handlerAt } from "./Handle";
import { EVENT_PREFIX } from "./Reports";

const aPackageName: Check<string> = (value, sandbox) => {
	const name = aName(value, sandbox);
	if (typeof name !== "string" || !name.startsWith(CLIENT_PREFIX) || name.toLowerCase().startsWith(`${EVENT_PREFIX}.`)) {
		return name;
	}
	return CLIENT_MESSAGES.find(known => known === name.toLowerCase()) ?? unknownName("name", name, CLIENT_MESSAGES, sandbox);
};

function describeMessage({ name, data }: GameMessage): FailureEvent {
	return { kind: "message", name, body: data === undefined ? null : JSON.stringify(data) };
}

export const onGMCP: Call = (args, runtime) => {
	const name = args.required(1, aPackageName);
	const handler = handlerAt(args, 2);

	const registration = new HandlerRegistration(runtime, "handlers", handler);
	const { script } = registration;
	const line = handler?.line;
	const delivery = (message: GameMessage, replayed: boolean): Job => ({
		script,
		line,
		work: () => registration.fire([message.data, message.name, replayed], false),
		describe: () => describeMessage(message)
	});
	registration.onCancel(script.host.watchMessages(name, message => runtime.handleMessage(message, delivery(message, false))));

	// A handle with no function is for `wait`, which wants the next message and not a replay of the last.
	// `$connect` is the exception, because an existing connection satisfies the wait.
	const replays = handler || name === "$connect" ? script.host.lastMessages(name) : [];
	runtime.sandbox.spend(STEP_COSTS.subscription + replays.length * STEP_COSTS.replay);
	replays.forEach(message => runtime.afterwards(delivery(message, true)));
	return [handleFor(registration, runtime)];
};
