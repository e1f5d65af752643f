/** Text lengths count Unicode code points. */
export const LIMITS = {
  usernameMin: 3,
  usernameMax: 24,
  passwordMin: 8,
  passwordMax: 256,
  address: 254,
  title: 150,
  body: 50_000,
  excerpt: 200,
  searchQuery: 200,
  tags: 5,
  tagMin: 2,
  tagMax: 30,
  comment: 5_000,
  mentionsPerComment: 20,
  reportReason: 500,
  picturesPerArticle: 10,
  pictureBytes: 10 * 1024 * 1024,
  picturePixels: 64_000_000,
  pictureSide: 20_000,
  idempotencyKey: 100,
} as const;

export const VOTES_PER_DAY = 10;
export const PUBLISH_COOLDOWN_SECONDS = 10 * 60;
export const COMMENT_COOLDOWN_SECONDS = 60;
export const BAN_HOURS = 24;

/** How long an article stays in mid. */
export const MID_HOURS = 48;
/** The pluses that put an article in top, and the minuses that put it in btm. */
export const SECTION_VOTES = 5;

/** A picture past either figure is shown grey and at most this wide. */
export const LARGE_PICTURE = { width: 1000, bytes: 300 * 1024 } as const;

export const PAGE_SIZE = 20;
export const COMMENT_PAGE_SIZE = 50;
export const SUGGESTED_PEOPLE = 8;
/** The most people, and the most tags, above a search's articles. */
export const SEARCH_SUGGESTIONS = 5;

/** Below the idle time-out of common proxies. */
export const LIVE_WAIT_SECONDS = 25;
