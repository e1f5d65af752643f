import type { Author, Report } from "@tenvotes/contract";
import { router } from "expo-router";
import { Suspense, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Monster } from "@/components/people/monster";
import { AppText } from "@/components/ui/app-text";
import { BottomSheet } from "@/components/ui/gestures";
import { Icon } from "@/components/ui/icon";
import { Box, Row } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { Touchable } from "@/components/ui/touchable";
import { nameOf } from "@/i18n/names";
import { moderationOptions, useModerate, type ModerationOption } from "@/queries/reports";
import { articleRoute, profileRoute } from "@/utils/routes";
import { showToast } from "@/utils/toasts";

import { ReportSummary } from "./report-summary";

const OPTIONS = {
  open: { icon: "eye-outline", foreground: "violet", background: "violetTint" },
  dismiss: { icon: "checkmark", foreground: "blue", background: "blueTint" },
  remove: { icon: "trash-outline", foreground: "amber", background: "amberTint" },
  ban: { icon: "time-outline", foreground: "amber", background: "amberTint" },
  both: { icon: "ban-outline", foreground: "danger", background: "dangerTint" },
} as const;

interface OptionProps {
  name: keyof typeof OPTIONS;
  disabled: boolean;
  onPress: () => void;
}

function Option({ name, ...touchable }: OptionProps): ReactElement {
  const { t } = useTranslation();
  const { icon, foreground, background } = OPTIONS[name];
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      gap={14}
      paddingHorizontal={16}
      paddingVertical={10}
      borderRadius="$rowCorner"
      backgroundColor={`$${background}`}
      {...touchable}
    >
      <Icon name={icon} size={24} color={foreground} />
      <Box flex={1}>
        <AppText kind="name" color={`$${foreground}`}>
          {t(`moderation.${name}`)}
        </AppText>
        <AppText kind="meta">{t(`moderation.${name}Text`)}</AppText>
      </Box>
    </Touchable>
  );
}

function contextOf({ articleId, targetType, targetId, targetAuthor }: Report): string | null {
  if (articleId) return articleRoute(articleId, targetType === "comment" ? targetId : undefined);
  return targetAuthor && profileRoute(targetAuthor.username);
}

interface ModerationSheetProps {
  person: Author | null;
  report?: Report;
  onClose: () => void;
}

export function ModerationSheet({ person, report, onClose }: ModerationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const context = report && contextOf(report);
  const { mutate, isPending, error } = useModerate();

  function moderate(option: ModerationOption): void {
    mutate(option, {
      onSuccess() {
        onClose();
        showToast({ tone: "success", text: t(`moderation.${option.name}Done`) });
      },
    });
  }

  function leaveFor(route: string): void {
    onClose();
    router.push(route);
  }

  return (
    <Suspense>
      <BottomSheet title={t("moderation.title")} onClose={onClose}>
        <Row gap={12} padding={12} borderRadius="$rowCorner" backgroundColor="$row">
          <Monster seed={person?.monsterSeed} size={48} />
          <Box flex={1} gap={2}>
            {report ? (
              <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
                <ReportSummary report={report} lines={unfolded ? undefined : 4} />
              </Touchable>
            ) : (
              <AppText kind="name">{nameOf(person)}</AppText>
            )}
          </Box>
        </Row>
        <FailureNotice error={error} />
        {context && <Option name="open" disabled={isPending} onPress={() => leaveFor(context)} />}
        {moderationOptions(person, report).map((option) => (
          <Option key={option.name} name={option.name} disabled={isPending} onPress={() => moderate(option)} />
        ))}
      </BottomSheet>
    </Suspense>
  );
}
