import { zodResolver } from "@hookform/resolvers/zod";
import { DEFAULT_GAUGE_STYLE, newId } from "@mud-client/engine/storage";
import { gaugeSchema } from "@mud-client/engine/validation";
import { t } from "@mud-client/locales";
import type { RouteProp } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { ColourField } from "@/components/form/ColourField";
import { DeleteButton } from "@/components/form/DeleteButton";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Section } from "@/components/Section";
import { useClient } from "@/hooks/UseClient";
import type { GaugesRoutes } from "./Routes";

const BLANK = { label: "", valueVar: "", maxVar: "", ...DEFAULT_GAUGE_STYLE };
const LEVELS = ["normal", "warn", "critical"] as const;

export function GaugeEditorScreen({ route: { params: { profileId, id } } }: { route: RouteProp<GaugesRoutes, "GaugeEditor"> }): ReactNode {
	const { gauges } = useClient().library;
	const bar = id === undefined ? undefined : gauges.get(id);
	const form = useForm<z.input<typeof gaugeSchema>, unknown, z.output<typeof gaugeSchema>>({
		defaultValues: bar ?? BLANK,
		resolver: zodResolver(gaugeSchema)
	});
	const { control } = form;
	return (
		<FormScreen
			title={t(id === undefined ? "gauges:new" : "gauges:edit")}
			form={form}
			onSave={fields => gauges.save({ ...fields, id: id ?? newId(), profileId, priority: bar?.priority ?? gauges.nextPriority() })}
		>
			<TextField control={control} name="label" label={t("gauges:fields.label")} autoCapitalize="words" />
			<TextField control={control} name="valueVar" label={t("gauges:fields.valueVar")} hint={t("gauges:fields.valueHint")} code />
			<TextField control={control} name="maxVar" label={t("gauges:fields.maxVar")} hint={t("gauges:fields.maxHint")} code />
			<Section title={t("gauges:fields.thresholds")}>
				<TextField control={control} name="thresholds.warnPct" label={t("gauges:fields.warnPct")} inputMode="numeric" />
				<TextField control={control} name="thresholds.criticalPct" label={t("gauges:fields.criticalPct")} hint={t("gauges:fields.thresholdHint")} inputMode="numeric" />
			</Section>
			<Section title={t("gauges:fields.colours")}>
				{LEVELS.map(level => <ColourField key={level} control={control} name={`colours.${level}`} label={t(`gauges:fields.${level}`)} />)}
			</Section>
			{bar && <DeleteButton name={bar.label} onDelete={() => gauges.remove(bar.id)} />}
		</FormScreen>
	);
}
