import examples from "../generated/Examples.json";

export interface ExamplePlugin {
	readonly name: string;
	readonly description: string;
	readonly source: string;
}

/** The plugins of the Examples folder. */
export const EXAMPLE_PLUGINS: readonly ExamplePlugin[] = examples;
