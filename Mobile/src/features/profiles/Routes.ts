export type ProfileRoutes = {
	Servers: undefined;

	/** Each link that is followed has an `id` of its own, and so gets a fresh form. */
	ProfileEditor: { profileId?: string; link?: { id: string; host: string; port: number } };
};
