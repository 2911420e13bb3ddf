import { t } from "@mud-client/locales";
import type { ReactNode } from "react";
import { create } from "zustand";
import type { Action } from "@/types/Action";

interface Question {
	readonly title: string;
	readonly message?: string;
	readonly confirmLabel: string;
	readonly cancelLabel?: string;
	readonly destructive?: boolean;
}

interface Menu {
	readonly title: string;
	readonly actions: readonly Action[];
}

/** A dialog with content of its own. Without `actions` it has a Close button. */
interface Panel {
	readonly kind: "panel";
	readonly title: string;
	readonly content: ReactNode;
	readonly actions?: ReactNode;

	/** Called instead of closing the panel, on a tap outside, Escape or the back button. */
	readonly onClose?: () => void;
}

type Prompt = Panel | Question & { readonly kind: "question"; readonly answer: (confirmed: boolean) => void } | Menu & { readonly kind: "menu" };

export const usePrompt = create<Prompt | null>(() => null);

/** Replaces the open prompt. A question that goes unanswered counts as refused. */
export function setPrompt(prompt: Prompt | null): void {
	const open = usePrompt.getState();
	if (open?.kind === "question") {
		open.answer(false);
	}
	usePrompt.setState(prompt, true);
}

export function confirm(question: Question): Promise<boolean> {
	return new Promise(answer => setPrompt({ ...question, kind: "question", answer }));
}

export function confirmDiscard(): Promise<boolean> {
	return confirm({
		title: t("app:discard.title"),
		message: t("app:discard.message"),
		confirmLabel: t("app:discard.confirm"),
		cancelLabel: t("app:discard.keep"),
		destructive: true
	});
}

export function confirmDelete(name: string, message = t("app:deletion.message")): Promise<boolean> {
	return confirm({ title: t("app:deletion.title", { name }), message, confirmLabel: t("app:delete"), destructive: true });
}

export function showMenu(menu: Menu): void {
	setPrompt({ ...menu, kind: "menu" });
}
