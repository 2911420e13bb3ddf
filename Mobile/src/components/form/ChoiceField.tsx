import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Choice, type ChoiceProps } from "../Choice";
import type { BoundProps } from "./BoundProps";
import { Field } from "./Field";

type Props<Values extends FieldValues, Output> = BoundProps<Values, Output> & Pick<ChoiceProps<unknown>, "options">;

export function ChoiceField<Values extends FieldValues, Output>({ control, name, label, hint, options }: Props<Values, Output>): ReactNode {
	const { field, fieldState } = useController({ control, name });
	return (
		<Field label={label} hint={hint} error={fieldState.error?.message}>
			<Choice label={label} options={options} value={field.value} onChange={field.onChange} />
		</Field>
	);
}
