/** An installed app carries its own code. */
export async function whenCachedForOffline(): Promise<void> {}
