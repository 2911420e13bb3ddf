import { zodResolver } from "@hookform/resolvers/zod";
import { straighten, straightenLua } from "@mud-client/engine/client";
import { newId } from "@mud-client/engine/storage";
import { t } from "@mud-client/locales";
import type { RouteProp } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { Banner } from "@/components/Banner";
import { DeleteButton } from "@/components/form/DeleteButton";
import { FormScreen } from "@/components/form/FormScreen";
import { useClient } from "@/hooks/UseClient";
import { confirm } from "@/stores/Prompts";
import type { AutomationRoutes } from "./Routes";
import { RuleFormFields } from "./RuleFormFields";
import { RULE_KINDS, type RuleByKind, type RuleFields, type RuleForm, type RuleKindName } from "./RuleKinds";

/**
 * Undoes smart punctuation in a rule.
 * A trigger's pattern may need to match a game's own curly quotes, so it is only changed on iOS, whose keyboard curls them.
 */
function asTyped(kind: RuleKindName, { pattern, body = "", holdBody, ...rest }: RuleForm): RuleForm {
	const straightenPattern = kind === "alias" || Platform.OS === "ios";
	const typedBody = rest.action === "script" ? straightenLua(body) : rest.action === "replace" ? body : straighten(body);
	return {
		...rest,
		body: typedBody,
		...pattern !== undefined && { pattern: straightenPattern ? straighten(pattern) : pattern },
		...holdBody !== undefined && { holdBody: straighten(holdBody) }
	};
}

function confirmSwitchOn(): Promise<boolean> {
	return confirm({
		title: t("automation:switchOn.title"),
		message: t("automation:switchOn.message"),
		confirmLabel: t("automation:switchOn.confirm"),
		cancelLabel: t("automation:switchOn.cancel")
	});
}

function RuleEditor<Kind extends RuleKindName>({ kind, id }: { kind: Kind; id?: string }): ReactNode {
	const { schema, blank, toForm, nameOf, collection: collectionOf } = RULE_KINDS[kind];
	const collection = collectionOf(useClient().library);
	const [rule] = useState(() => id === undefined ? undefined : collection.get(id));
	const words: RuleKindName = kind;

	function initialValues(): RuleForm {
		if (!rule) {
			return blank;
		}
		const { id: _id, priority: _priority, lastError: _lastError, ...fields } = rule;
		return { ...toForm(fields), group: rule.group ?? "" };
	}

	const form = useForm<RuleForm, unknown, RuleFields<RuleByKind[Kind]>>({
		defaultValues: initialValues(),
		resolver: (values, context, options) => zodResolver(schema)(asTyped(kind, values), context, options)
	});

	const { isDirty } = form.formState;

	async function save(fields: RuleFields<RuleByKind[Kind]>): Promise<void> {
		const lastError = fields.enabled || isDirty ? undefined : rule?.lastError;
		const saved = { ...fields, id: rule?.id ?? newId(), priority: rule?.priority ?? collection.nextPriority(), lastError } as RuleByKind[Kind];
		collection.save(saved);
		if (rule?.lastError !== undefined && isDirty && !saved.enabled && await confirmSwitchOn()) {
			collection.save({ ...saved, enabled: true });
		}
	}

	return (
		<FormScreen title={t(rule ? `automation:${words}.edit` : `automation:${words}.new`)} form={form} onSave={save}>
			{rule?.lastError !== undefined && <Banner tone="danger" title={t("automation:failed")} message={rule.lastError} />}
			<RuleFormFields kind={kind} control={form.control} />
			{rule && <DeleteButton name={nameOf(rule)} onDelete={() => collection.remove(rule.id)} />}
		</FormScreen>
	);
}

export function RuleEditorScreen({ route: { params } }: { route: RouteProp<AutomationRoutes, "RuleEditor"> }): ReactNode {
	return <RuleEditor key={`${params.kind} ${params.id}`} {...params} />;
}
