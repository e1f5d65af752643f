import { peopleQuerySchema, peopleSchema, profileSchema } from "@tenvotes/contract";
import * as z from "zod";

import type { Context } from "../context";
import { viewerOf } from "../http/access";
import type { Api } from "../http/api";
import { readProfile } from "./profile";
import { suggestPeople } from "./suggestions";

export function peopleRoutes(api: Api, context: Context): void {
  api.get(
    "/users",
    {
      schema: { summary: "Suggest people to mention", querystring: peopleQuerySchema, response: { 200: peopleSchema } },
    },
    async (request) => {
      const { prefix, articleId } = request.query;
      return { items: await suggestPeople(context.db, viewerOf(request).id, prefix, articleId) };
    },
  );

  api.get(
    "/users/:username",
    {
      config: { access: "guest" },
      schema: { summary: "A profile", params: z.object({ username: z.string() }), response: { 200: profileSchema } },
    },
    (request) => readProfile(context, request.viewer, request.params.username),
  );
}
