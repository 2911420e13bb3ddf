import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { Fingerprint } from "@/components/Fingerprint";
import { Field } from "@/components/form/Field";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";

/** The certificate that the player trusted for a saved server, if any. */
export function TrustedCertificate({ profileId }: { profileId: string | undefined }): ReactNode {
	const { profiles } = useClient().library;
	const profile = useLive(profiles.items).find(({ id }) => id === profileId);
	if (!profile?.trustedCertificate) {
		return null;
	}
	return (
		<>
			<Field label={t("security:editor.trusted")}><Fingerprint value={profile.trustedCertificate} /></Field>
			<Button kind="secondary" label={t("security:editor.forget")} onPress={() => profiles.save({ ...profile, trustedCertificate: null })} />
		</>
	);
}
