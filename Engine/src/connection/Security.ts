import { t } from "@mud-client/locales";
import type { Collection } from "../storage/Collection";
import { isSameEndpoint } from "../storage/Profiles";
import type { Profile } from "../types/Records";
import { Live } from "../utils/Live";
import type { CertificateRefusal } from "./Certificates";

export type SecurityQuestion
	= | { readonly kind: "certificate"; readonly host: string; readonly refusal: CertificateRefusal }
		| { readonly kind: "securePort"; readonly port: number };

interface SecurityHost {
	readonly profiles: Collection<Profile>;
	profile(): Profile;
	notice(text: string): void;
	reconnect(): void;
}

/** What a session asks its player about TLS: whether to trust a certificate, and whether to move to the server's secure port. */
export class Security {
	readonly question = new Live<SecurityQuestion | null>(() => this.asked && this.isCurrent() ? this.asked : null);

	private asked: SecurityQuestion | null = null;

	/** The profile as it was when the connection was made. The player's answer only applies to that address. */
	private dialled: Profile | null = null;

	/** Whether the secure port has been offered in this session. An unsaved profile has nowhere else to record that. */
	private offered = false;

	constructor(private readonly host: SecurityHost) {}

	dialling(profile: Profile): void {
		const keepsOffer = this.asked?.kind === "securePort" && this.isCurrent();
		this.dialled = profile;
		this.ask(keepsOffer ? this.asked : null);
	}

	certificateRefused(refusal: CertificateRefusal): void {
		this.ask({ kind: "certificate", host: this.host.profile().host, refusal });
	}

	securePortNamed(port: number): void {
		const { tls, tlsOffered } = this.host.profile();
		if (!tls && !tlsOffered && !this.offered && this.isCurrent()) {
			this.offered = true;
			this.save({ tlsOffered: true });
			this.host.notice(t("security:offer.notice", { port }));
			this.ask({ kind: "securePort", port });
		}
	}

	/** Saves the player's choice and reconnects. A new certificate never replaces a trusted one: the player must forget the old one first. */
	accept(question: SecurityQuestion): void {
		if (question !== this.question.get() || (question.kind === "certificate" && this.host.profile().trustedCertificate !== null)) {
			return;
		}
		this.save(question.kind === "certificate" ? { trustedCertificate: question.refusal.fingerprint } : { tls: true, port: question.port });
		this.ask(null);
		this.host.reconnect();
	}

	dismiss(): void {
		this.ask(null);
	}

	/** Whether the question still applies. It lapses if the profile's address or trusted certificate has changed since connecting. */
	private isCurrent(): boolean {
		const profile = this.host.profile();
		return this.dialled !== null && isSameEndpoint(this.dialled, profile) && this.dialled.trustedCertificate === profile.trustedCertificate;
	}

	private ask(question: SecurityQuestion | null): void {
		this.asked = question;
		this.question.invalidate();
	}

	private save(changes: Partial<Profile>): void {
		const saved = this.host.profiles.get(this.host.profile().id);
		if (saved) {
			this.host.profiles.save({ ...saved, ...changes });
		}
	}
}
