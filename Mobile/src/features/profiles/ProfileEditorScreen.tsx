import { zodResolver } from "@hookform/resolvers/zod";
import { type Profile, saveProfile, type Settings } from "@mud-client/engine/storage";
import { type ProfileForm, profileSchema, splitAddress } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import { ENCODINGS } from "@mud-client/protocol/types/Encoding";
import type { RouteProp } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { Section } from "@/components/Section";
import { useClient } from "@/hooks/UseClient";
import { LoginStepFields } from "./LoginStepFields";
import type { ProfileRoutes } from "./Routes";
import { TrustedCertificate } from "./TrustedCertificate";

const NEW_PROFILE = { name: "", host: "", port: 23, tls: false, encoding: "utf-8", characterName: null, autoReconnect: true, maxReconnectAttempts: 5 } as const;
const ENCODING_OPTIONS = ENCODINGS.map(value => ({ value, label: t(`profiles:encodings.${value}`) }));

type Params = ProfileRoutes["ProfileEditor"];

function formOf(profile: Profile | undefined, settings: Settings, link: Params["link"]): ProfileForm {
	const fields = profile ?? { ...NEW_PROFILE, ...link && { name: link.host, host: link.host, port: link.port }, keepaliveSec: settings.defaultKeepaliveSec };
	return {
		name: fields.name,
		host: fields.host,
		port: String(fields.port),
		tls: fields.tls,
		encoding: fields.encoding,
		characterName: fields.characterName ?? "",
		password: "",
		loginSteps: [...profile?.loginSteps ?? []],
		usesSeparator: profile?.usesSeparator ?? true,
		keepaliveSec: String(fields.keepaliveSec),
		autoReconnect: fields.autoReconnect,
		maxReconnectAttempts: String(fields.maxReconnectAttempts)
	};
}

export function ProfileEditorScreen({ route: { params } }: { route: RouteProp<ProfileRoutes, "ProfileEditor"> }): ReactNode {
	return <ProfileEditor key={params.link?.id} {...params} />;
}

function ProfileEditor({ profileId, link }: Params): ReactNode {
	const client = useClient();
	const profile = profileId === undefined ? undefined : client.library.profiles.get(profileId);
	const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: formOf(profile, client.library.settings.get(), link) });
	const { control } = form;

	// A stored password is never read back into the form, so an empty field means "keep it" until the player says otherwise.
	const [keepsPassword, setKeepsPassword] = useState(Boolean(profile?.passwordRef));
	const passwordHint = t(keepsPassword ? "profiles:editor.passwordKept" : "profiles:editor.passwordHint");

	function movePastedPort(): void {
		const { host, port } = splitAddress(form.getValues("host"));
		if (port !== null) {
			form.setValue("host", host, { shouldDirty: true });
			form.setValue("port", port, { shouldDirty: true, shouldValidate: true });
		}
	}

	return (
		<FormScreen
			title={t(profile ? "profiles:editor.edit" : "profiles:editor.new")}
			form={form}
			onSave={fields => saveProfile(client, { ...fields, id: profile?.id, password: fields.password || (keepsPassword ? undefined : "") })}
		>
			<Section>
				<TextField control={control} name="name" label={t("profiles:editor.name")} autoCapitalize="words" />
				<TextField control={control} name="host" label={t("profiles:editor.host")} placeholder={t("profiles:editor.hostExample")} inputMode="url" onBlur={movePastedPort} />
				<TextField control={control} name="port" label={t("profiles:editor.port")} inputMode="numeric" selectTextOnFocus />
				<SwitchField control={control} name="tls" label={t("security:editor.tls")} hint={t("security:editor.tlsHint")} />
				<TrustedCertificate profileId={profileId} />
			</Section>
			<Section title={t("profiles:editor.login")}>
				<TextField control={control} name="characterName" label={t("profiles:editor.character")} hint={t("profiles:editor.characterHint")} />
				<TextField control={control} name="password" label={t("profiles:editor.password")} hint={client.secrets.available ? passwordHint : undefined} secureTextEntry />
				{!client.secrets.available && <AppText variant="caption" colour="warning">{t("profiles:editor.noKeychain")}</AppText>}
				{keepsPassword && <Button kind="secondary" label={t("profiles:editor.forget")} onPress={() => setKeepsPassword(false)} />}
			</Section>
			<LoginStepFields control={control} />
			<Section title={t("profiles:editor.connection")}>
				<ChoiceField control={control} name="encoding" label={t("profiles:editor.encoding")} options={ENCODING_OPTIONS} />
				<SwitchField control={control} name="usesSeparator" label={t("profiles:editor.separator")} hint={t("profiles:editor.separatorHint")} />
				<TextField control={control} name="keepaliveSec" label={t("profiles:editor.keepalive")} hint={t("profiles:editor.keepaliveHint")} inputMode="numeric" />
				<SwitchField control={control} name="autoReconnect" label={t("profiles:editor.autoReconnect")} hint={t("profiles:editor.autoReconnectHint")} />
				<TextField control={control} name="maxReconnectAttempts" label={t("profiles:editor.maxAttempts")} hint={t("profiles:editor.maxAttemptsHint")} inputMode="numeric" />
			</Section>
		</FormScreen>
	);
}
