import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Input, type InputProps } from "../Input";
import type { BoundProps } from "./BoundProps";
import { Field } from "./Field";

type Props<Values extends FieldValues, Output> = BoundProps<Values, Output> & Omit<InputProps, "value" | "onChangeText" | "invalid" | "ref">;

/** Its value is always the text as typed; the form's schema turns that into a number where one is meant. */
export function TextField<Values extends FieldValues, Output>({ control, name, hint, ...input }: Props<Values, Output>): ReactNode {
	const { field, fieldState: { error } } = useController({ control, name });
	return (
		<Field label={input.label} hint={hint} error={error?.message}>
			<Input
				{...input}
				ref={field.ref}
				value={String(field.value ?? "")}
				onChangeText={field.onChange}
				invalid={Boolean(error)}
				onBlur={event => {
					field.onBlur();
					input.onBlur?.(event);
				}}
			/>
		</Field>
	);
}
