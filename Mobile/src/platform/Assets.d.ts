declare module "*.wasm" {
	/** Where the launcher serves the file. */
	const url: string;
	export default url;
}

declare module "*.ttf" {
	/** Metro's reference to the file. */
	const asset: number;
	export default asset;
}
