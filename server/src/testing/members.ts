import type { StandIn } from "../stand-in";

export const PASSWORD = "correct horse battery";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** Other people, acting through the stand-in's API while the app under test looks on. A refusal throws. */
export function withMembers(standIn: StandIn) {
  async function send(token: string | null, method: Method, path: string, payload?: object) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await standIn.app.inject({ method, url: `/api${path}`, payload, headers });
    if (reply.statusCode >= 400) throw new Error(`${method} ${path}: ${reply.body}`);
    return reply.body ? JSON.parse(reply.body) : undefined;
  }

  async function join(username: string) {
    const address = `${username.toLowerCase()}@example.org`;
    const { token, user } = await send(null, "POST", "/auth/signup", { email: address, password: PASSWORD, username });
    const post = (path: string, body = {}) => send(token, "POST", path, body);
    return {
      id: user.id,
      token,
      username,
      address,
      post,
      read: (path: string) => send(token, "GET", path),
      put: (path: string, body = {}) => send(token, "PUT", path, body),
      patch: (path: string, body: object) => send(token, "PATCH", path, body),
      delete: (path: string) => send(token, "DELETE", path),
      /** Waits out the cooldown first, as `comment` does. */
      publish(article = {}) {
        standIn.clock.advance(10 * 60_000);
        return post("/articles", { title: "A title", body: "Some words.", ...article });
      },
      comment(article: { id: string }, text = "A comment.") {
        standIn.clock.advance(60_000);
        return post("/comments", { articleId: article.id, text });
      },
      async vote(article: { id: string }, count: number) {
        for (let cast = 0; cast < Math.abs(count); cast++)
          await post(`/articles/${article.id}/vote`, { value: Math.sign(count) });
      },
    };
  }

  return { ...standIn, join };
}
