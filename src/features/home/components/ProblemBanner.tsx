import type { ParseKeys } from "i18next";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { fixDeliveryProblemAtom } from "../../../atoms/deliveryAtoms";
import { hasRequestedNotificationsAtom } from "../../../atoms/recordAtoms";
import type { IconName } from "../../../components/Icon";
import { NoticeCard } from "../../../components/NoticeCard";
import { PillButton } from "../../../components/PillButton";
import type { DeliveryProblem } from "../../../core/scheduling/deliveryStatus";

const PROBLEM_ICONS: Record<DeliveryProblem, IconName> = {
  notificationsDenied: "bell-off-outline",
  channelBlocked: "bell-cancel-outline",
  exactAlarmsDenied: "clock-alert-outline",
  schedulingFailed: "refresh",
};

function getActionKey(
  problem: DeliveryProblem,
  hasRequestedNotifications: boolean,
): ParseKeys {
  if (problem === "notificationsDenied" && !hasRequestedNotifications) {
    return "onboarding.permission.allow";
  }
  return problem === "schedulingFailed"
    ? "actions.retry"
    : "actions.openSettings";
}

export function ProblemBanner({
  problem,
}: {
  problem: DeliveryProblem;
}): ReactElement {
  const { t } = useTranslation();
  const hasRequestedNotifications = useAtomValue(hasRequestedNotificationsAtom);
  const fixDeliveryProblem = useSetAtom(fixDeliveryProblemAtom);
  return (
    <NoticeCard
      icon={PROBLEM_ICONS[problem]}
      title={t(`problems.${problem}.title`)}
      description={t(`problems.${problem}.message`)}
    >
      <PillButton
        variant="tonal"
        isCompact
        label={t(getActionKey(problem, hasRequestedNotifications))}
        onPress={fixDeliveryProblem}
      />
    </NoticeCard>
  );
}
