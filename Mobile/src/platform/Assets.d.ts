declare module "*.wasm" {
	/** Where the launcher serves the file. */
	const url: string;
	export default url;
}
