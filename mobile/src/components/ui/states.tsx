import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { failedWith, errorMessage } from "@/api/call-failure";
import type { IconName } from "@/theme/icon-names";
import { colors } from "@/theme/tokens";

import { Heading, AppText } from "./app-text";
import { Button } from "./button";
import { Icon } from "./icon";
import { Box, Column, Panel } from "./layout";
import { Notice } from "./notice";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  /** The pill button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <Panel padding={24} alignItems="flex-start">
      <Box
        width={64}
        height={64}
        borderRadius="$pillCorner"
        backgroundColor="$violetTint"
        alignItems="center"
        justifyContent="center"
      >
        <Icon name={icon} size={30} color="violet" />
      </Box>
      <Heading>{title}</Heading>
      <AppText kind="note">{text}</AppText>
      {children}
    </Panel>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <Box padding={32}>
      <ActivityIndicator aria-label={t("common.loading")} color={colors.violet} size="large" />
    </Box>
  );
}

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="alert-circle-outline" title={t("common.notFound")} text={t("common.notFoundHint")} />;
}

interface FailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  if (failedWith(error, "not_found")) return <NotFoundState />;
  const offline = failedWith(error, "offline");
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t(offline ? "common.offline" : "common.loadFailed")}
      text={offline ? t("common.offlineHint") : errorMessage(error)}
    >
      <Button pill icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** Says why a call failed, beside the content that stays. Nothing without an error. */
export function FailureNotice({ error, onRetry }: Partial<FailureProps>): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice text={errorMessage(error)}>
      {onRetry && <Button pill look="danger" label={t("common.retry")} onPress={() => onRetry()} />}
    </Notice>
  );
}

/** Pinned above content that could not be refreshed. */
export function StaleNotice(failure: FailureProps): ReactElement {
  return (
    <Column paddingHorizontal="$gutter" paddingVertical={8}>
      <FailureNotice {...failure} />
    </Column>
  );
}

/** Stands in for a query's content until it has some. */
export function PendingState({ query }: { query: { error: unknown; refetch: () => unknown } }): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
}
