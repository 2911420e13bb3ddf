import type { Client } from "@mud-client/engine/client";
import { createContext, useContext } from "react";

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
	const client = useContext(ClientContext);
	if (!client) {
		throw new Error("useClient needs a ClientContext above it.");
	}
	return client;
}
