/** Most steps leave a text as it is, so the next one can use what the last one found in it. */
export function rememberLast<Found>(read: (text: string) => Found): (text: string) => Found {
  let last: { text: string; found: Found } | undefined;
  return (text) => {
    if (last?.text !== text) last = { text, found: read(text) };
    return last.found;
  };
}
