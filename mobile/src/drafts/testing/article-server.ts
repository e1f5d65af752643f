import type { Article, NewArticle } from "@tenvotes/contract";

import { CallFailure } from "@/api/call-failure";
import { articleCalls } from "@/services/articles";

export type Line = "clear" | "slow" | "down" | "losesAnswer" | "neverAnswers";

/**
 * The idempotency keys and revisions of the real server, without its cooldown and with no I/O,
 * so that thousands of runs fit on a fake clock. The screens' tests use the real one.
 */
export class ArticleServer {
  line: Line = "clear";
  articles: Article[] = [];

  private keys = new Map<string, { id: string; content: string }>();

  constructor() {
    jest.spyOn(articleCalls, "read").mockImplementation(async (id) => this.find(id));
    jest.spyOn(articleCalls, "publish").mockImplementation((data, key) => this.over(() => this.publish(data, key)));
    jest
      .spyOn(articleCalls, "edit")
      .mockImplementation((id, { revision, ...data }) => this.over(() => this.edit(id, data, revision)));
  }

  publish(data: NewArticle, key: string) {
    const content = JSON.stringify(data);
    const earlier = this.keys.get(key);
    if (earlier?.content === content) return this.find(earlier.id);
    if (earlier) throw new CallFailure("idempotency_mismatch", "", 422, { existingId: earlier.id });
    const article = { tags: [], ...data, id: `article${this.keys.size}`, revision: 1 } as unknown as Article;
    this.keys.set(key, { id: article.id, content });
    this.articles.push(article);
    return article;
  }

  edit(id: string, data: Partial<NewArticle>, revision?: number) {
    const current = this.find(id);
    if (JSON.stringify({ ...current, ...data }) === JSON.stringify(current)) return current;
    if ((revision ?? current.revision) !== current.revision) throw new CallFailure("edit_conflict", "", 409);
    const edited = { ...current, ...data, revision: current.revision + 1 };
    this.articles = this.articles.map((article) => (article === current ? edited : article));
    return edited;
  }

  private find(id: string) {
    const article = this.articles.find((candidate) => candidate.id === id);
    if (!article) throw new CallFailure("not_found", "", 404);
    return article;
  }

  private async over(work: () => Article): Promise<Article> {
    if (this.line === "down") throw new CallFailure("offline", "");
    const answer = work();
    if (this.line === "slow") await new Promise((resolve) => setTimeout(resolve, 10_000));
    if (this.line === "losesAnswer") throw new CallFailure("timeout", "");
    return this.line === "neverAnswers" ? new Promise(() => {}) : answer;
  }
}
