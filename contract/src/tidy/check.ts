/** False when `tidy` is sure to change nothing. It loads no parser. */
export function mayNeedTidying(body: string): boolean {
  return /^\s*(?:---|\+\+\+|#)|<[a-z!]|\{[{%]/i.test(body);
}
