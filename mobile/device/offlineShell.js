/** An installed app already opens with no signal. */
export function installOfflineShell() {}
