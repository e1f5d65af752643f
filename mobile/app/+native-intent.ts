/** Android cannot leave a feed's address out of the links that open the app, so it leads to whose feed it is. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/(\/(?:u|tag)\/[^/]+)\/feed\.xml$/, "$1");
}
