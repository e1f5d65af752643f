import type { Ban, BanEnd, NewReport, Page, Removal, Report } from "@tenvotes/contract";

import { call, path } from "@/api/http";

export const moderationCalls = {
  report(data: NewReport, idempotencyKey: string): Promise<void> {
    return call("POST", "/reports", { data, idempotencyKey });
  },
  queue(cursor?: string): Promise<Page<Report>> {
    return call("GET", "/moderation/reports", { params: { cursor } });
  },
  dismiss(reportId: string): Promise<void> {
    return call("POST", path`/moderation/reports/${reportId}/dismiss`);
  },
  remove(data: Removal): Promise<void> {
    return call("POST", "/moderation/remove", { data });
  },
  ban(data: Ban): Promise<BanEnd> {
    return call("POST", "/moderation/ban", { data });
  },
};
