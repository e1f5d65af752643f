import sharp from "sharp";

/** Uploads black lines on transparency. */
export async function uploadDrawing(community: { origin: string }, member: { token: string }, width = 1200) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="600"><path d="M0 300H${width}" stroke="#000" stroke-width="120"/></svg>`;
  const body = new FormData();
  body.set("file", new Blob([await sharp(Buffer.from(svg)).png().toBuffer()]), "lines.png");
  const answer = await fetch(`${community.origin}/api/images`, {
    method: "POST",
    body,
    headers: { authorization: `Bearer ${member.token}` },
  });
  return answer.json();
}

const SECTION = `## A heading

Some *emphasis*, some **strength**, \`code\` and [a link](https://example.org/page) in a paragraph that runs on for a few lines, as paragraphs in real articles do. Немного русского текста для разнообразия.

- One item
- Another, with more to say
  1. And a nested one

> A quotation.

| Kind | Count |
| --- | --: |
| Apples | 12 |

\`\`\`
const line = "long enough that it has to scroll sideways on a phone, rather than wrap";
\`\`\`

`;

/** An ordinary article of about this many characters, which ends with "The very end." */
export function longArticle(length: number) {
  return `${SECTION.repeat(Math.floor((length - 20) / SECTION.length))}The very end.`;
}
