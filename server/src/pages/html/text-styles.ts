import { codeColors, colors, radii } from "@tenvotes/contract/tokens";

import { face, font } from "./font";

const CODE_FONT = "font-family:ui-monospace,Menlo,Consolas,monospace";
const CODE_COLORS = Object.entries(codeColors).map(([kind, color]) => `.text .${kind}{color:${color}}`);

/** An article's text breaks into the same lines as in the app, whose sizes are in `article-styles.ts`. */
export const TEXT_STYLES = `
.text,.text :is(blockquote,ul,ol,.item){display:flex;flex-direction:column;gap:8px}
.text{gap:16px;${font("Regular", 17, 28)};white-space:pre-wrap}
.text :is(h2,h3,h4,h5,h6,strong,th){${face("Bold")};color:${colors.heading}}
.text :is(h2,h3,h4,h5,h6){margin-top:12px;font-size:17px}
.text h2{font-size:25px;line-height:32px}
.text h3{font-size:22px;line-height:29px}
.text h4{font-size:19px;line-height:26px}
.text em{${face("Italic")}}
.text :is(h2,h3,h4,h5,h6,strong,th) em,.text em strong{${face("BoldItalic")}}
.text a{color:${colors.violet};text-decoration:underline}
.text li>a[name]{position:absolute}
.text a[role]{padding:13px 3px;font-size:14px;line-height:14px;text-decoration:none}
.text code{${CODE_FONT};font-size:15px;color:${colors.amber};background:${colors.card}}
.text blockquote{gap:12px;padding-inline-start:14px;border-inline-start:3px solid ${colors.brand}}
.text ol{counter-reset:item}
.text li{display:flex;gap:6px}
.text li::before{content:"•";flex:none;min-width:16px;color:${colors.violet}}
.text ol>li::before{counter-increment:item;content:counter(item) "."}
.text ul>[data-task]::before{content:none}
.text .item{flex:1}
.text input{appearance:none;flex:none;width:20px;height:20px;margin-top:4px;margin-inline-end:2px;border:2px solid ${colors.fieldBorder};border-radius:6px}
.text :checked{border-color:${colors.brand};background:${colors.brand}}
.text :checked::before{content:"";display:block;width:6px;height:11px;margin:1px auto;border:solid ${colors.heading};border-width:0 2px 2px 0;rotate:45deg}
.text hr{height:1px;margin:8px 0;border:0;background:${colors.cardRule}}
.sideways{overflow-x:auto;border:1px solid ${colors.border};border-radius:${radii.card}px;background:${colors.row}}
.text pre code{display:block;width:max-content;padding:14px;font-size:14px;line-height:22px;color:inherit;background:none;white-space:pre}
.text table{min-width:100%;border-collapse:collapse;font-size:15px;line-height:22px;overflow-wrap:break-word}
.text :is(th,td){padding:8px 12px;text-align:start;vertical-align:top}
.text th{background:${colors.violetTint}}
.text td{border-top:1px solid ${colors.border}}
${["left", "center", "right"].map((side) => `.text [data-align=${side}]{text-align:${side}}`).join("")}
.typed{font:inherit;white-space:pre-wrap}
.notice{padding:10px 16px;border:1px solid ${colors.violetBorder};border-radius:${radii.row}px;background:${colors.violetTint};font-size:14px;line-height:20px;color:${colors.violet}}
.picture{position:relative;display:flex;align-items:center;align-self:center;width:100%;min-height:44px;overflow:hidden;border-radius:${radii.card}px}
.picture img{width:100%;height:auto;max-height:150vh;object-fit:cover;object-position:top;background:${colors.paper}}
.picture[data-hint]::after{content:attr(data-hint);position:absolute;right:8px;bottom:8px}
${CODE_COLORS.join("")}`;
