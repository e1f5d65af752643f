type Face = "Regular" | "Bold" | "ExtraBold" | "Italic" | "BoldItalic";

/** Each face is a family of its own, as in the app. Its weight and slant are for the fonts that stand in for it. */
export function face(name: Face): string {
  const [weight, style] = [name.includes("Bold") ? 700 : 400, name.includes("Italic") ? "italic" : "normal"];
  return `font-family:Inter${name},system-ui,sans-serif;font-weight:${weight};font-style:${style};font-synthesis:none`;
}

export function font(name: Face, size: number, lineHeight: number): string {
  return `${face(name)};font-size:${size}px;line-height:${lineHeight}px`;
}
