import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { SwitchRow } from "../SwitchRow";
import type { BoundProps } from "./BoundProps";

export function SwitchField<Values extends FieldValues, Output>({ control, name, label, hint }: BoundProps<Values, Output>): ReactNode {
	const { field } = useController({ control, name });
	return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}
