export const PASSWORD = "correct horse battery";

/** Other people, acting through the stand-in's API while the app under test looks on. */
export function withMembers(standIn) {
  async function send(token, method, path, payload) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await standIn.app.inject({ method, url: `/api${path}`, payload, headers });
    if (reply.statusCode >= 400) throw new Error(`${method} ${path}: ${reply.body}`);
    return reply.body ? JSON.parse(reply.body) : undefined;
  }

  async function join(username) {
    const address = `${username.toLowerCase()}@example.org`;
    const { token, user } = await send(null, "POST", "/auth/signup", { email: address, password: PASSWORD, username });
    const post = (path, body = {}) => send(token, "POST", path, body);
    return {
      id: user.id,
      token,
      username,
      address,
      post,
      read: (path) => send(token, "GET", path, undefined),
      put: (path, body = {}) => send(token, "PUT", path, body),
      patch: (path, body) => send(token, "PATCH", path, body),
      delete: (path) => send(token, "DELETE", path, undefined),
      /** Waits out the cooldown first, as `comment` does. */
      publish(article = {}) {
        standIn.clock.advance(10 * 60_000);
        return post("/articles", { title: "A title", body: "Some words.", ...article });
      },
      comment(article, text = "A comment.") {
        standIn.clock.advance(60_000);
        return post("/comments", { articleId: article.id, text });
      },
      async vote(article, count) {
        for (let cast = 0; cast < Math.abs(count); cast++)
          await post(`/articles/${article.id}/vote`, { value: Math.sign(count) });
      },
    };
  }

  return { ...standIn, join };
}
