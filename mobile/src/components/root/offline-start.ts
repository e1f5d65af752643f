/** A phone's app has all its files already. */
export function prepareOfflineStart(): void {}
