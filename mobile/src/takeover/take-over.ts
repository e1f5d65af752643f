/** Only a browser starts on a page of the server's. */
export async function beginTakeover(): Promise<void> {}
