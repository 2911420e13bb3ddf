import type { ReactNode } from "react";
import { type FieldValues, useFormState, type UseFormReturn } from "react-hook-form";
import { EditorScreen, type EditorScreenProps } from "./EditorScreen";

interface Props<Values extends FieldValues, Output> extends Omit<EditorScreenProps, "dirty" | "onSave" | "scroll"> {
	form: UseFormReturn<Values, unknown, Output>;

	/** Gets valid values only. The editor closes afterwards, unless this throws or returns false. */
	onSave: (values: Output) => unknown;
}

/** An editor whose children are the fields of one form. An invalid form saves nothing, and its first wrong field takes the focus. */
export function FormScreen<Values extends FieldValues, Output>({ form, onSave, ...screen }: Props<Values, Output>): ReactNode {
	const { isDirty } = useFormState({ control: form.control });

	async function submit(): Promise<boolean> {
		let saved = false;
		await form.handleSubmit(async values => {
			saved = await onSave(values) !== false;
		})();
		return saved;
	}

	return <EditorScreen {...screen} scroll dirty={isDirty} onSave={submit} />;
}
