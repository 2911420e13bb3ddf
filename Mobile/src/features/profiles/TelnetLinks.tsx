import { newId } from "@mud-client/engine/storage";
import { isTelnetLink, readTelnetLink } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { useEffect } from "react";
import { Linking } from "react-native";
import { showToast } from "@/stores/Toasts";
import { requestVisit } from "@/stores/Visits";

function follow(url: string | null): void {
	if (url === null || !isTelnetLink(url)) {
		return;
	}
	const address = readTelnetLink(url);
	if (!address) {
		showToast({ message: t("alerts:badLink"), tone: "danger" });
		return;
	}
	requestVisit(navigation => {
		// Servers is opened first, so that Save and Cancel return to the list.
		navigation.navigate("Servers");
		navigation.navigate("ProfileEditor", { link: { id: newId(), ...address } });
	});
}

/** Any web page can send a link, so it only fills in the form for a new server. */
export function TelnetLinks(): null {
	useEffect(() => {
		Linking.getInitialURL().then(follow, () => undefined);
		const subscription = Linking.addEventListener("url", ({ url }) => follow(url));
		return () => subscription.remove();
	}, []);
	return null;
}
