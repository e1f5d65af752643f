import { useLayoutEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { failedWith } from "@/api/call-failure";
import { Screen } from "@/components/navigation/screen";
import { AboveKeyboard } from "@/components/ui/keyboard";
import { Box } from "@/components/ui/layout";
import { NativeView } from "@/components/ui/native";
import { InlineToasts } from "@/components/ui/toast-host";
import { unansweredKeyOf } from "@/drafts/draft";
import type { OpenDraft } from "@/drafts/open-draft";
import { useDraftValue } from "@/drafts/use-draft-value";
import { useLeaveGuard } from "@/drafts/use-leave-guard";
import { usePublishing } from "@/drafts/use-publishing";

import { BodyField } from "./body-field";
import { BodyHandle } from "./body-handle";
import { ContinueOffer } from "./continue-offer";
import { EditedArticle } from "./edited-article";
import { HeadingFields } from "./heading-fields";
import { FoldedBar, ModeBar } from "./mode-bars";
import { NoticeStack } from "./notice-stack";
import { Preview } from "./preview";
import { PublishButton } from "./publish-button";
import { ArticleGoneNotice, PublishFailureNotice, PublishHoldNotice } from "./publish-notices";
import { SentArticleNotice } from "./sent-article-notice";
import { OtherWindowNotice, SaveFailureNotice } from "./storage-notices";
import { TidyUp } from "./tidy-up";
import { Toolbar } from "./toolbar";
import { UploadNotices } from "./upload-notices";
import { useEditorMode } from "./use-editor-mode";
import { usePictures } from "./use-pictures";
import { VersionsDialog } from "./versions-dialog";

/** With less room than this, as above most phones' keyboards, the title and tags fold away while the body is typed. */
const ROOMY_HEIGHT = 390;

/** The editor's screen for one open draft. */
export function Workspace({ open, onReload }: { open: OpenDraft; onReload: () => void }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [body] = useState(() => new BodyHandle(open));
  const [mode, setMode] = useEditorMode();
  const [showsVersions, setShowsVersions] = useState(false);
  const [cramped, setCramped] = useState(false);
  const [typingBody, setTypingBody] = useState(false);
  const articleId = useDraftValue(open, ({ draft }) => draft.articleId);
  const unansweredKey = useDraftValue(open, ({ draft }) => unansweredKeyOf(draft));
  const publishing = usePublishing(open, () => setMode("writing"));
  const pictures = usePictures(open, body, publishing.sending);
  useLeaveGuard(open);

  // Before the first paint, so that no key is typed into nothing.
  useLayoutEffect(() => {
    if (open.status.phase !== "empty") body.focus();
  }, [open, body]);

  const fullScreen = mode === "fullScreen";
  const previewing = mode === "preview";
  const folded = fullScreen || (cramped && typingBody && !previewing);
  const field = { open, refusal: publishing.error, readOnly: publishing.sending };

  function publish(): void {
    Keyboard.dismiss();
    publishing.publish();
  }

  function togglePreview(): void {
    Keyboard.dismiss();
    setMode(previewing ? "writing" : "preview");
  }

  return (
    <AboveKeyboard>
      <Screen
        title={t("editor.screen")}
        bar={fullScreen ? <Box height={top} /> : undefined}
        actions={<PublishButton publishing={{ ...publishing, publish }} />}
      >
        <NativeView
          flex={1}
          width="100%"
          maxWidth="$column"
          alignSelf="center"
          onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOMY_HEIGHT)}
        >
          {folded ? (
            <FoldedBar
              open={open}
              fullScreen={fullScreen}
              onUnfold={fullScreen ? () => setMode("writing") : Keyboard.dismiss}
            />
          ) : (
            <ModeBar
              previewing={previewing}
              onPreview={togglePreview}
              onVersions={() => setShowsVersions(true)}
              onFullScreen={() => setMode("fullScreen")}
            />
          )}
          <NoticeStack>
            {!folded && <PublishHoldNotice publishing={publishing} />}
            <PublishFailureNotice open={open} publishing={publishing} />
            {articleId !== null && <EditedArticle open={open} articleId={articleId} publishing={publishing} />}
            {/* Mounted anew after each try, and so asks the server anew. */}
            {unansweredKey !== null && !publishing.sending && (
              <SentArticleNotice open={open} publishKey={unansweredKey} publishing={publishing} />
            )}
            {articleId === null && failedWith(publishing.error, "not_found") && (
              <ArticleGoneNotice open={open} publishing={publishing} />
            )}
          </NoticeStack>
          {previewing && <Preview open={open} />}
          <HeadingFields {...field} hidden={folded || previewing} onDone={() => body.focus()} />
          <BodyField
            {...field}
            body={body}
            hidden={previewing}
            onFocusChange={setTypingBody}
            onEscape={() => setMode("writing")}
          />
          <NoticeStack>
            <InlineToasts />
            <TidyUp open={open} sending={publishing.sending} />
            <SaveFailureNotice open={open} />
            <OtherWindowNotice open={open} onReload={onReload} />
            <UploadNotices open={open} pictures={pictures} />
            {!folded && !cramped && <ContinueOffer open={open} />}
          </NoticeStack>
        </NativeView>
        <Toolbar
          open={open}
          body={body}
          hasButtons={!previewing}
          disabled={publishing.sending}
          onPicture={pictures.add}
        />
        {showsVersions && <VersionsDialog open={open} onClose={() => setShowsVersions(false)} />}
      </Screen>
    </AboveKeyboard>
  );
}
