import { profileRoute, type Author } from "@tenvotes/contract";
import { drawMascot, drawMonster } from "@tenvotes/contract/monster";
import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import type { SendDocument } from "./documents";
import { findSubject } from "./lists";

/** Chat apps take no SVG for a preview. */
export const BITMAP_SIDE = 600;

/** With no author, the mascot's. */
export function monsterRoute(author: Author | null | undefined, format: "svg" | "png"): string {
  return `${author ? profileRoute(author.username) : ""}/monster.${format}`;
}

async function bitmapOf(svg: Buffer): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  return sharp(svg).resize(BITMAP_SIDE).png().toBuffer();
}

const FORMATS = {
  svg: { type: "image/svg+xml", convert: (svg: Buffer) => svg },
  png: { type: "image/png", convert: bitmapOf },
};

export function monsterRoutes(app: FastifyInstance, context: Context, send: SendDocument): void {
  for (const [format, { type, convert }] of Object.entries(FORMATS)) {
    for (const owner of ["", "/u/:username"]) {
      app.get(`${owner}/monster.${format}`, (request, reply) =>
        send(reply, {
          type,
          read: async () => ({ answer: { seed: (await findSubject(context, request)).profile?.monsterSeed } }),
          draw: ({ seed }) => convert(Buffer.from(seed === undefined ? drawMascot() : drawMonster(seed))),
        }),
      );
    }
  }
}
