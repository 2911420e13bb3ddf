import { describeError } from "@mud-client/engine/utils";
import { create } from "zustand";
import type { Action } from "@/types/Action";

export interface Toast {
	readonly id: number;
	readonly message: string;
	readonly tone?: "info" | "danger";
	readonly action?: Action;
}

const MAX_TOASTS = 3;

export const useToasts = create<{ toasts: readonly Toast[]; lastId: number }>(() => ({ toasts: [], lastId: 0 }));

export function showToast(toast: Omit<Toast, "id">): void {
	useToasts.setState(({ toasts, lastId }) => ({ toasts: [...toasts, { ...toast, id: lastId + 1 }].slice(-MAX_TOASTS), lastId: lastId + 1 }));
}

export function showFailure(error: unknown): void {
	showToast({ message: describeError(error), tone: "danger" });
}

export function dismissToast(id: number): void {
	useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(toast => toast.id !== id) }));
}
