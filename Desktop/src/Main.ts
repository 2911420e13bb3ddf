import { parseFingerprint } from "@mud-client/engine/platform";
import { Command, CommanderError, InvalidArgumentError, Option } from "commander";
import { t } from "@mud-client/locales";
import { HIGHEST_PORT } from "@mud-client/protocol/constants/Telnet";
import { ENCODINGS } from "@mud-client/protocol/types/Encoding";
import type { PlayOptions } from "./play/Play";
import { UsageError } from "./terminal/UsageError";

const USAGE_STATUS = 2;

function readPort(text: string, lowest = 1): number {
	const port = /^\d+$/.test(text) ? Number(text) : -1;
	if (port < lowest || port > HIGHEST_PORT) {
		throw new InvalidArgumentError(t("command:badPort"));
	}
	return port;
}

function readName(text: string): string {
	if (!/^[^\r\n]+$/.test(text.trim())) {
		throw new InvalidArgumentError(t("command:play.badName"));
	}
	return text.trim();
}

function readHost(text: string): string {
	if (!text.trim()) {
		throw new InvalidArgumentError(t("command:emptyHost"));
	}
	return text.trim().replace(/^\[(.*)\]$/, "$1");
}

function readFingerprint(text: string): string {
	const fingerprint = parseFingerprint(text);
	if (!fingerprint) {
		throw new InvalidArgumentError(t("security:command.badFingerprint"));
	}
	return fingerprint;
}

// Each command is imported when it runs, so that none pays for another's libraries.
const program = new Command("mud-client")
	.description(t("command:about"))
	.exitOverride()
	.showSuggestionAfterError(false)
	.enablePositionalOptions()
	.option("--port <number>", t("command:port"), (text: string) => readPort(text, 0))
	.option("--no-open", t("command:noOpen"))
	.action(async (options: { port?: number; open: boolean }, { args }: Command) => {
		if (args.length > 0) {
			throw new UsageError(t("command:unknownCommand", { name: args[0] }));
		}
		await (await import("./server/Serve")).serve(options);
	});

program.command("play")
	.description(t("command:play.about"))
	.argument("<host>", undefined, readHost)
	.argument("<port>", undefined, (text: string) => readPort(text))
	.option("--tls", t("security:command.tls"))
	.option("--trust <fingerprint>", t("security:command.trust"), readFingerprint)
	.option("--name <name>", t("command:play.name"), readName)
	.option("--plugin <file>", t("command:play.plugin"), (file, files: string[] = []) => [...files, file])
	.option("--rules <file>", t("command:play.rules"))
	.addOption(new Option("--encoding <name>", t("command:play.encoding")).choices(ENCODINGS).default(ENCODINGS[0]))
	.option("--json", t("command:json"))
	.action(async (host: string, port: number, options: PlayOptions) => (await import("./play/Play")).play({ host, port }, options));

program.command("try")
	.description(t("command:try.about"))
	.argument("<file.lua>")
	.argument("[feed]")
	.option("--json", t("command:json"))
	.action(async (file: string, feed: string | undefined, options: { json?: boolean }) => (await import("./try/Try")).tryPlugin(file, feed, options));

// This is set last so that subcommands don't inherit it. It lets the action name an unknown argument, where Commander would only give a count.
program.allowExcessArguments();

// A reader such as `head` may close the pipe early, which is not an error.
process.stdout.on("error", (error: NodeJS.ErrnoException) => process.exit(error.code === "EPIPE" ? 0 : 1));

try {
	await program.parseAsync();
}
catch (error) {
	if (error instanceof UsageError) {
		process.stderr.write(`error: ${error.message}\n`);
	}
	else if (!(error instanceof CommanderError)) {
		throw error;
	}
	process.exitCode = error instanceof CommanderError && error.exitCode === 0 ? 0 : USAGE_STATUS;
}
