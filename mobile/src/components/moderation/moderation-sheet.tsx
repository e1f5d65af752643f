import { useMutation } from "@tanstack/react-query";
import type { Author, Report } from "@tenvotes/contract";
import { router } from "expo-router";
import { Suspense, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BottomSheet } from "@/components/gestures";
import { Monster } from "@/components/people/monster";
import { Icon } from "@/components/ui/icon";
import { Box, Row } from "@/components/ui/layout";
import { FailureNotice } from "@/components/ui/states";
import { Tap } from "@/components/ui/tap";
import { Words } from "@/components/ui/words";
import { colors, radii } from "@/theme/tokens";
import { nameOf } from "@/utils/names";
import { articleRoute, profileRoute } from "@/utils/routes";
import { showToast } from "@/utils/toasts";

import { ReportSummary } from "./report-summary";
import { passVerdict, verdictsOn } from "./verdicts";

const OPTIONS = {
  open: { icon: "eye-outline", ink: "violet", ground: "violetGround" },
  dismiss: { icon: "checkmark", ink: "blue", ground: "blueGround" },
  remove: { icon: "trash-outline", ink: "amber", ground: "amberGround" },
  ban: { icon: "time-outline", ink: "amber", ground: "amberGround" },
  both: { icon: "ban-outline", ink: "danger", ground: "dangerGround" },
} as const;

interface OptionProps {
  name: keyof typeof OPTIONS;
  disabled: boolean;
  onPress: () => void;
}

function Option({ name, ...tap }: OptionProps): ReactElement {
  const { t } = useTranslation();
  const { icon, ink, ground } = OPTIONS[name];
  return (
    <Tap style={[styles.option, { backgroundColor: colors[ground] }]} {...tap}>
      <Icon name={icon} size={24} color={ink} />
      <Box flex={1}>
        <Words kind="name" color={`$${ink}`}>
          {t(`moderation.${name}`)}
        </Words>
        <Words kind="meta">{t(`moderation.${name}Text`)}</Words>
      </Box>
    </Tap>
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
  const { mutate, isPending, error } = useMutation({
    mutationFn: passVerdict,
    onSuccess(_, { name }) {
      onClose();
      showToast({ tone: "success", text: t(`moderation.${name}Done`) });
    },
  });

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
              <Tap aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
                <ReportSummary report={report} lines={unfolded ? undefined : 4} />
              </Tap>
            ) : (
              <Words kind="name">{nameOf(person)}</Words>
            )}
          </Box>
        </Row>
        <FailureNotice error={error} />
        {context && <Option name="open" disabled={isPending} onPress={() => leaveFor(context)} />}
        {verdictsOn(person, report).map((verdict) => (
          <Option key={verdict.name} name={verdict.name} disabled={isPending} onPress={() => mutate(verdict)} />
        ))}
      </BottomSheet>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.row,
  },
});
