import type { IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";
import { type CopyName, LAUNCHER_PATHS, type LauncherStatus } from "@mud-client/engine/launcher";
import type { SecretStore } from "@mud-client/engine/platform";
import { t } from "@mud-client/locales";
import type { CopyFolder } from "./CopyFolder";

const MAX_PASSWORD_BYTES = 16 * 1024;
const MAX_COPY_BYTES = 512 * 1024 * 1024;
const SQLITE_HEADER = Buffer.from("SQLite format 3\0");

/** Matches names that are safe as file names and as keychain accounts. */
const NAME = /^\w[\w.-]{0,199}$/;

export class Refusal extends Error {
	/** The reason is shown to the player. */
	constructor(readonly status: number, reason = "") {
		super(reason);
	}
}

function nameIn(url: URL, parameter: string): string {
	const name = url.searchParams.get(parameter) ?? "";
	if (!NAME.test(name)) {
		throw new Refusal(400);
	}
	return name;
}

function asDiskRefusal(error: NodeJS.ErrnoException): never {
	throw new Refusal(507, t("transfer:copies.diskError", { code: error.code }));
}

function bodyOf(request: IncomingMessage, maxBytes: number): Promise<Buffer> {
	if (!(Number(request.headers["content-length"]) <= maxBytes)) {
		throw new Refusal(413);
	}
	return buffer(request);
}

/** What the launcher does for its page, besides the bridge: passwords, and copies of the database. */
export class PageServices {
	constructor(private readonly keychain: Promise<SecretStore | null>, private readonly copies: CopyFolder) {}

	/** Gives the answer's body, or throws a Refusal. */
	async answer(request: IncomingMessage, url: URL): Promise<string | Buffer | void> {
		switch (`${request.method} ${url.pathname}`) {
			case `GET ${LAUNCHER_PATHS.status}`:
				return JSON.stringify(await this.status());
			case `GET ${LAUNCHER_PATHS.password}`:
				return JSON.stringify(await (await this.passwords()).read(nameIn(url, "key")));
			case `PUT ${LAUNCHER_PATHS.password}`:
				return (await this.passwords()).write(nameIn(url, "key"), (await bodyOf(request, MAX_PASSWORD_BYTES)).toString());
			case `DELETE ${LAUNCHER_PATHS.password}`:
				return (await this.passwords()).remove(nameIn(url, "key"));
			case `GET ${LAUNCHER_PATHS.copies}`:
				return JSON.stringify(await this.copies.list());
			case `GET ${LAUNCHER_PATHS.copy}`:
				return this.copies.read(await this.listedCopy(url)).catch(asDiskRefusal);
			case `DELETE ${LAUNCHER_PATHS.copy}`:
				return this.copies.remove(await this.listedCopy(url)).catch(asDiskRefusal);
			case `PUT ${LAUNCHER_PATHS.copy}`:
				return this.saveCopy(url, await bodyOf(request, MAX_COPY_BYTES));
			default:
				throw new Refusal(404);
		}
	}

	private async status(): Promise<LauncherStatus> {
		return { keychain: await this.keychain !== null };
	}

	private async passwords(): Promise<SecretStore> {
		const keychain = await this.keychain;
		if (!keychain) {
			throw new Refusal(501);
		}
		return keychain;
	}

	/** Looks the copy up in the list, and doesn't check it against `NAME`, because a file that the player put in the folder may have any name. */
	private async listedCopy({ searchParams }: URL): Promise<CopyName> {
		const copy = (await this.copies.list()).find(({ database, visit }) => database === searchParams.get("database") && visit === searchParams.get("visit"));
		if (!copy) {
			throw new Refusal(404, t("transfer:copies.gone"));
		}
		return copy;
	}

	private saveCopy(url: URL, content: Buffer): Promise<void> {
		if (!content.subarray(0, SQLITE_HEADER.length).equals(SQLITE_HEADER)) {
			throw new Refusal(400);
		}
		return this.copies.save({ database: nameIn(url, "database"), visit: nameIn(url, "visit") }, content).catch(asDiskRefusal);
	}
}
