import { colors, radii, sizes } from "@tenvotes/contract/tokens";

import { font } from "./font";
import { TEXT_STYLES } from "./text-styles";

// The app is mounted in #root, unseen, while the page scrolls. It shows once the page is removed.
const FRAME = `
html{background:${colors.page};-webkit-text-size-adjust:100%;scroll-padding-top:${sizes.topBar + 13}px}
html,body,body>#root{height:100%;margin:0}
body>#root{display:flex;overflow:hidden}
.served+#root{position:fixed;top:0;left:0;width:100vw;visibility:hidden}
.served{${font("Regular", 15, 24)};color:${colors.text};overflow-wrap:anywhere}
:where(.served) :where(*),:where(.served) ::before{box-sizing:border-box;margin:0;padding:0;min-width:0}
:where(.served) :where(a,b,h1,h2){font:inherit;color:inherit;text-decoration:none}
:where(.served) svg{flex:none;fill:none;stroke:currentColor;stroke-width:2;stroke-linecap:round;stroke-linejoin:round}
.served a:active{opacity:.65}
.served>header{position:sticky;top:0;z-index:2;padding-top:env(safe-area-inset-top);background:${colors.topBar};border-bottom:1px solid ${colors.topBarRule}}
.column{max-width:${sizes.column}px;margin:0 auto}
header>.column{display:flex;align-items:center;gap:4px;min-height:${sizes.topBar}px;padding:0 8px}
main.column{padding:0 ${sizes.gutter}px ${sizes.gutter}px}
.bar-title,.wordmark{${font("ExtraBold", 20, 26)};color:${colors.wordmark};white-space:nowrap}
.bar-title,.bar-title h1{flex:1;overflow:hidden;text-overflow:ellipsis}
.wordmark{font-size:22px;letter-spacing:2px;padding:9px 0}
.side{flex:1;display:flex;justify-content:flex-end}
.icon,.quiet,.button{display:flex;align-items:center;justify-content:center;min-width:${sizes.touch}px;min-height:${sizes.touch}px;${font("Bold", 14, 20)};color:${colors.violet}}
.quiet{padding:0 7px;white-space:nowrap}
.button{padding:0 16px;align-self:center;border-radius:${radii.pill}px;background:${colors.action};color:${colors.onAction}}
.profile>.button{align-self:stretch;min-height:${sizes.button}px;border-radius:${radii.button}px;font-size:16px}
.profile>.icon{align-self:center}
.section{${font("ExtraBold", 20, 26)};color:${colors.heading}}
.meta{${font("Regular", 13, 18)};color:${colors.secondary}}
.empty{display:flex;flex-direction:column;align-items:center;gap:12px;padding:48px 0;text-align:center}
.unseen{position:absolute;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)}
.member .guests,html:not(.member) .members{display:none}`;

const PEOPLE = `
.monster{display:block;flex:none;border-radius:50%;background:${colors.border}}
span.monster{width:40px;height:40px}
.byline{display:flex;align-items:center;gap:10px;width:fit-content;max-width:100%}
a.byline{min-height:${sizes.touch}px}
.byline b{display:block;${font("Bold", 15, 20)};color:${colors.heading}}
.byline .meta{display:block}
.profile{display:flex;flex-direction:column;gap:12px;padding-top:${sizes.gutter}px}
.profile h1{${font("ExtraBold", 30, 36)};color:${colors.heading};text-align:center}
.portrait{align-self:center;padding:4px;border:4px solid ${colors.brand};border-radius:50%;background:${colors.text}}
.statistics{display:flex;border:1px solid ${colors.violetBorder};border-radius:${radii.toast}px;background:${colors.violetTint}}
.statistics p{flex:1;padding:12px 6px;${font("Regular", 13, 18)};color:${colors.secondary};text-align:center}
.statistics p+p{border-left:1px solid ${colors.violetBorder}}
.statistics b{display:block;${font("Bold", 17, 24)};color:${colors.violet}}`;

const LISTS = `
.segments{display:flex;align-items:center;gap:8px;position:sticky;top:${sizes.topBar + 1}px;z-index:2;padding:12px 0 2px;background:${colors.page}}
.segments div{flex:1;display:flex;padding:3px;border:1px solid ${colors.violetBorder};border-radius:${radii.button}px;background:${colors.row}}
.segments div a{flex:1;display:flex;align-items:center;justify-content:center;gap:6px;min-height:${sizes.touch}px;border-radius:${radii.button - 4}px;${font("Bold", 16, 20)};color:${colors.secondary}}
.segments div [aria-current=true]{background:${colors.brand};color:${colors.heading}}
.cards{display:flex;flex-direction:column;gap:12px;padding-top:12px}
.card{position:relative;padding:4px 16px 0;border-radius:${radii.card}px;background:${colors.card}}
.card h2 a{display:flex;align-items:center;min-height:${sizes.touch}px;${font("Bold", 19, 24)};color:${colors.heading}}
.card h2 a::after{content:"";position:absolute;inset:0}
.card p{display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:2;overflow:hidden;font-size:14px;line-height:20px;color:${colors.secondary}}
.chips{margin:-4px 0;min-height:16px}
.card .byline,.card .tags a{position:relative;z-index:1}
.tags{display:flex;flex-wrap:wrap;column-gap:6px}
.tags a{display:flex;align-items:center;min-width:${sizes.touch}px;min-height:${sizes.touch}px}
.tags span,.picture[data-hint]::after{padding:4px 10px;border-radius:${radii.pill}px;background:${colors.violetTint};${font("Bold", 12, 18)};color:${colors.violet};white-space:nowrap;overflow:hidden;text-overflow:ellipsis}
.tally{display:flex;gap:16px;padding:4px 0;border-top:1px solid ${colors.cardRule};${font("Bold", 14, 20)};color:${colors.violet}}
.tally b:nth-child(2){flex:1;color:${colors.danger}}
.tally b:nth-child(3){display:flex;align-items:center;gap:6px;color:${colors.secondary}}`;

const ARTICLE = `
.article{display:flex;flex-direction:column;gap:16px;padding-top:${sizes.gutter}px}
.heading>div{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:8px}
.heading .button{padding:0 17px;background:${colors.brand};color:${colors.heading}}
.heading h1{margin-bottom:12px;${font("ExtraBold", 28, 34)};color:${colors.heading}}
.score{display:flex;gap:12px;padding:16px;border:1px solid ${colors.border};border-radius:${radii.panel}px;background:${colors.panel}}
.score b{flex:1;${font("Bold", 16, sizes.button)};border-radius:${radii.button}px;background:${colors.violetTint};color:${colors.violet};text-align:center}
.score b+b{background:${colors.dangerTint};color:${colors.danger}}`;

/** Inline in every page, so that the text waits for no other file. The sizes are those of the app's components. */
export function styleSheet(fonts: Record<string, string>): string {
  const faces = Object.entries(fonts).map(
    ([family, url]) => `@font-face{font-family:${family};src:url(${url});font-display:swap}`,
  );
  return [...faces, FRAME, PEOPLE, LISTS, ARTICLE, TEXT_STYLES].join("");
}
