import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Notice } from "@/components/ui/notice";
import { TapGuard } from "@/components/ui/tap-guard";
import { sameText, type DraftText } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { tidyText, useNeedsTidying, type TidiedText } from "@/drafts/tidying";
import { useDraftValue } from "@/drafts/use-draft-value";
import { i18n } from "@/i18n";

interface Done extends TidiedText {
  before: DraftText;
  closed?: boolean;
}

function reportOf({ changes, problems }: TidiedText): string {
  const changed = changes.map(({ kind, count }) => i18n.t(`editor.tidy.changes.${kind}`, { total: count }));
  const left = problems.map(({ kind, count, samples }) =>
    i18n.t(`editor.tidy.problems.${kind}`, { total: count, samples: samples.join(", ") }),
  );
  return [i18n.t("editor.tidy.done", { changes: changed.join("; ") }), ...left].join("\n");
}

/** The offer while the text has something to tidy, then the report until the writer types on or publishes. */
export function TidyUp({ open, sending }: { open: OpenDraft; sending: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const needed = useNeedsTidying(open);
  const [done, setDone] = useState<Done>();
  const standsTidied = useDraftValue(open, ({ draft }) => done !== undefined && sameText(draft, done.text));

  if (sending && done && !done.closed) setDone({ ...done, closed: true });

  async function tidyUp(): Promise<void> {
    const before = open.draft;
    const tidied = await tidyText(before);
    if (!tidied || !sameText(before, open.draft)) return;
    open.replaceText(tidied.text, "tidied");
    setDone({ ...tidied, before });
  }

  if (done && standsTidied) {
    if (done.closed) return null;
    return (
      <TapGuard>
        <Notice tone={done.problems.length > 0 ? "warning" : "info"} text={reportOf(done)}>
          <Row gap={8} width="100%" justifyContent="space-between">
            <Button pill label={t("common.undo")} onPress={() => open.replaceText(done.before)} />
            <IconButton icon="close" label={t("common.close")} onPress={() => setDone({ ...done, closed: true })} />
          </Row>
        </Notice>
      </TapGuard>
    );
  }
  if (!needed) return null;
  return (
    <Row gap={12}>
      <AppText kind="meta" flex={1}>
        {t("editor.tidy.offer")}
      </AppText>
      <Button pill look="brand" label={t("editor.tidy.action")} disabled={sending} onPress={tidyUp} />
    </Row>
  );
}
