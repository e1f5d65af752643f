/** The page of an embed that is named by its service and an id or two. */
const SERVICES: Record<string, (id: string, second?: string) => string> = {
  youtube: (id) => `https://www.youtube.com/watch?v=${id}`,
  vimeo: (id) => `https://vimeo.com/${id}`,
  gist: (id, second) =>
    `https://gist.github.com/${id}${second && !id.includes("/") && !second.includes(".") ? `/${second}` : ""}`,
  tweet: (id, second) =>
    `https://twitter.com/${second && !/^\d+$/.test(id) ? `${id}/status/${second}` : `i/status/${id}`}`,
  instagram: (id) => `https://www.instagram.com/p/${id}/`,
  github: (id) => `https://github.com/${id}`,
  codepen: (id, second) => `https://codepen.io/${second ? `${id}/pen/${second}` : `pen/${id}`}`,
  codesandbox: (id) => `https://codesandbox.io/s/${id}`,
  stackblitz: (id) => `https://stackblitz.com/edit/${id}`,
  glitch: (id) => `https://glitch.com/~${id}`,
  replit: (id) => `https://replit.com/${id}`,
  asciinema: (id) => `https://asciinema.org/a/${id}`,
  speakerdeck: (id) => `https://speakerdeck.com/player/${id}`,
  slideshare: (id) => `https://www.slideshare.net/slideshow/embed_code/key/${id}`,
  spotify: (id) => `https://open.spotify.com/${id.replace(/^spotify:/, "").replace(/:/g, "/")}`,
  stackoverflow: (id) => `https://stackoverflow.com/q/${id}`,
  user: (id) => `https://dev.to/${id}`,
  post: (id) => `https://dev.to/${id.replace(/^\//, "")}`,
  tag: (id) => `https://dev.to/t/${id}`,
};
const SAME_SERVICE: Record<string, string> = { yt: "youtube", twitter: "tweet", x: "tweet", link: "post" };

export function embedAddress(name: string, ids: string[]): string | undefined {
  const short = name.replace(/[-_]?(?:embed|player|video|simple|lite)[-_]?/g, "");
  const service = Object.hasOwn(SAME_SERVICE, short) ? (SAME_SERVICE[short] ?? "") : short;
  return ids[0] && Object.hasOwn(SERVICES, service) ? SERVICES[service]?.(ids[0], ids[1]) : undefined;
}

/** The page where people watch what a frame shows. */
export function pageOfFrame(source: string): string {
  return source
    .replace(
      /^https?:\/\/(?:www\.)?youtube(?:-nocookie)?\.com\/(?:embed|v)\/(?!videoseries)([\w-]+).*/,
      (_, id) => embedAddress("youtube", [id]) ?? "",
    )
    .replace(/^https?:\/\/player\.vimeo\.com\/video\/(\d+).*/, (_, id) => embedAddress("vimeo", [id]) ?? "");
}
