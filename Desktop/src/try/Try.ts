import { FeedError, runTrial, type TrialOptions } from "@mud-client/engine/trial";
import { BatchedWriter } from "../terminal/BatchedWriter";
import { fileError, readPlugin, readText } from "../terminal/InputFiles";
import { JsonReporter } from "../terminal/JsonReporter";
import { NODE_CLOCK } from "../terminal/NodeClock";
import { remarkOn, remarkOnChat } from "../terminal/Remarks";
import type { Reporter } from "../terminal/Reporter";
import { WidgetFrames } from "../terminal/WidgetFrames";

function transcript(): Reporter {
	const out = new BatchedWriter(text => process.stdout.write(text));
	return {
		report(event) {
			if (event.type !== "line") {
				out.write(remarkOn(event));
			}
			else if (event.line.origin !== "input") {
				out.write(`${event.line.content.ansi()}\n`);
			}
		},
		end(session) {
			session.chat.get().forEach(message => out.write(remarkOnChat(message)));
			out.flush();
		}
	};
}

export async function tryPlugin(pluginPath: string, feedPath: string | undefined, options: { readonly json?: boolean }): Promise<void> {
	const plugin = await readPlugin(pluginPath);
	const feed = feedPath === undefined ? "" : await readText(feedPath, text => text);
	const reporter = new WidgetFrames(options.json ? new JsonReporter() : transcript(), false);
	const listeners: Pick<TrialOptions, "onEvent" | "onIdle"> = { onEvent: event => reporter.report(event), onIdle: () => reporter.paint() };
	const trial = await runTrial({ ...plugin, feed, pace: NODE_CLOCK, ...listeners }).catch((error: unknown) => {
		throw error instanceof FeedError ? fileError(feedPath!, error) : error;
	});
	reporter.end(trial.session);
	process.exitCode = trial.failure ? 1 : 0;
}
