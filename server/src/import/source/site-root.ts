const SETTINGS =
  /^(?:_config\.(?:ya?ml|toml)|(?:hugo|zola)\.(?:toml|ya?ml|json)|config\.toml|(?:gatsby-config|astro\.config)\.m?[jt]s|dev-to-git\.json)$/;
/** Many programs use these names, so they count only beside a `content` folder. */
const PLAIN_SETTINGS = /^config(?:\.(?:ya?ml|json))?$/;

/** Those among a folder's names that are a site generator's settings. */
export function settingsAmong(names: string[]): string[] {
  return names.filter((name) => SETTINGS.test(name) || (PLAIN_SETTINGS.test(name) && names.includes("content")));
}

export function isSiteRoot(names: string[]): boolean {
  return names.includes(".git") || settingsAmong(names).length > 0;
}
