import type { Context } from "../context";
import { viewerOf } from "../http/access";
import { NO_CONTENT, noContent, type Api } from "../http/api";
import { deleteAccount } from "./delete-account";

export function actionRoutes(api: Api, context: Context): void {
  api.delete("/me", { schema: { summary: "Delete the account", response: NO_CONTENT } }, (request, reply) =>
    noContent(reply, deleteAccount(context, viewerOf(request))),
  );
}
