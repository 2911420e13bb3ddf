import type { Security, SecurityQuestion } from "@mud-client/engine/client";
import type { CertificateRefusal } from "@mud-client/engine/platform";
import { t } from "@mud-client/locales";
import { type ReactNode, useState } from "react";
import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Fingerprint } from "@/components/Fingerprint";
import { IconButton } from "@/components/IconButton";
import { Dialog } from "@/components/overlay/Dialog";

function CertificateBanner({ host, refusal, onTrust }: { host: string; refusal: CertificateRefusal; onTrust: () => void }): ReactNode {
	const [reviewing, setReviewing] = useState(false);
	const kind = refusal.fault === "changed" ? "changed" : "untrusted";
	const close = (): void => setReviewing(false);
	const choices = (
		<>
			<Button kind="plain" label={t("app:cancel")} onPress={close} />
			<Button label={t("security:untrusted.trust")} onPress={onTrust} />
		</>
	);
	return (
		<>
			<Banner tone="danger" message={t(`security:${kind}.banner`)} action={{ label: t("security:untrusted.review"), onPress: () => setReviewing(true) }} />
			{reviewing && (
				<Dialog title={t(`security:${kind}.title`)} onClose={close} actions={kind === "untrusted" ? choices : undefined}>
					<AppText>{t(`security:refused.${refusal.fault}`, { host })}</AppText>
					<AppText colour="muted">{t(`security:${kind}.advice`)}</AppText>
					<Fingerprint value={refusal.fingerprint} />
				</Dialog>
			)}
		</>
	);
}

/** Shows a refused certificate, or a plain server's offer of TLS. */
export function SecurityBanner({ security, question }: { security: Security; question: SecurityQuestion }): ReactNode {
	const accept = (): void => security.accept(question);
	if (question.kind === "certificate") {
		return <CertificateBanner key={question.refusal.fingerprint} host={question.host} refusal={question.refusal} onTrust={accept} />;
	}
	return (
		<Banner message={t("security:offer.banner", { port: question.port })} action={{ label: t("security:offer.accept"), onPress: accept }}>
			<IconButton icon="close" colour="muted" label={t("security:offer.decline")} onPress={() => security.dismiss()} />
		</Banner>
	);
}
