import { BODY_ACTIONS, TRIGGER_ACTIONS } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { ChoiceField } from "@/components/form/ChoiceField";
import { ColourField } from "@/components/form/ColourField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { useClient } from "@/hooks/UseClient";
import { useLive } from "@/hooks/UseLive";
import type { RuleForm, RuleKindName } from "./RuleKinds";
import { useServerOptions } from "./UseServerOptions";

interface Props<Output, Kind = RuleKindName> {
	kind: Kind;
	control: Control<RuleForm, unknown, Output>;
}

type ActingKind = Exclude<RuleKindName, "button">;

const SCRIPT_HINTS = { trigger: "script", alias: "aliasScript", timer: "timerScript" } as const;

function EffectField<Output>({ kind, control }: Props<Output, ActingKind>): ReactNode {
	const action = useWatch({ control, name: "action" }) ?? "send";
	const separator = useLive(useClient().library.settings).commandSeparator;
	if (action === "gag") {
		return null;
	}
	if (action === "highlight") {
		return <ColourField control={control} name="colour" label={t("automation:fields.colour")} hint={t("automation:fields.colourHint")} />;
	}
	const hint = action === "send"
		? t(kind === "timer" ? "automation:bodyHints.commands" : "automation:bodyHints.commandsWithCaptures", { separator })
		: t(`automation:bodyHints.${action === "script" ? SCRIPT_HINTS[kind] : action}`);
	return <TextField control={control} name="body" label={t("automation:fields.body")} hint={hint} code multiline={action === "send" || action === "script"} />;
}

function ButtonFields<Output>({ control }: Pick<Props<Output>, "control">): ReactNode {
	const separator = useLive(useClient().library.settings).commandSeparator;
	const optional = t("automation:fields.optional");
	return (
		<>
			<TextField control={control} name="label" label={t("automation:button.label")} autoCapitalize="sentences" />
			<TextField control={control} name="body" label={t("automation:button.commands")} hint={t("automation:bodyHints.commands", { separator })} code multiline />
			<TextField control={control} name="holdBody" label={t("automation:button.hold")} placeholder={optional} code multiline />
			<TextField control={control} name="key" label={t("automation:button.key")} hint={t("automation:button.keyHint")} placeholder={optional} />
		</>
	);
}

/** The fields that say when a trigger, an alias or a timer acts, and what it does. */
function ActingFields<Output>({ kind, control }: Props<Output, ActingKind>): ReactNode {
	const actions = (kind === "trigger" ? TRIGGER_ACTIONS : BODY_ACTIONS).map(value => ({ value, label: t(`automation:actions.${value}`) }));
	const isRegex = useWatch({ control, name: "isRegex" });
	return (
		<>
			{kind !== "alias" && <TextField control={control} name="name" label={t("automation:fields.name")} placeholder={t("automation:fields.optional")} />}
			{kind === "timer"
				? (
						<>
							<TextField control={control} name="intervalSec" label={t("automation:fields.interval")} hint={t("automation:fields.intervalHint")} inputMode="decimal" />
							<SwitchField control={control} name="repeat" label={t("automation:fields.repeat")} />
						</>
					)
				: (
						<>
							<TextField
								control={control}
								name="pattern"
								label={t("automation:fields.pattern")}
								hint={t(isRegex ? "automation:fields.regexHint" : `automation:${kind}.patternHint`)}
								code
							/>
							<SwitchField control={control} name="isRegex" label={t("automation:fields.isRegex")} />
						</>
					)}
			<ChoiceField control={control} name="action" label={t("automation:fields.action")} options={actions} />
			<EffectField kind={kind} control={control} />
		</>
	);
}

export function RuleFormFields<Output>({ kind, control }: Props<Output>): ReactNode {
	const servers = [{ value: null, label: t("automation:everyServer") }, ...useServerOptions()];
	return (
		<>
			{kind === "button" ? <ButtonFields control={control} /> : <ActingFields kind={kind} control={control} />}
			<TextField control={control} name="group" label={t("automation:fields.group")} hint={t("automation:fields.groupHint")} placeholder={t("automation:fields.optional")} />
			<ChoiceField control={control} name="profileId" label={t("automation:fields.appliesTo")} options={servers} />
			<SwitchField control={control} name="enabled" label={t("automation:fields.enabled")} />
		</>
	);
}
