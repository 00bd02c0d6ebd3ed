import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "../../../components/Card";
import { HaloIcon } from "../../../components/HaloIcon";
import { Heading } from "../../../components/Heading";
import { Row } from "../../../components/Row";
import { StepIllustration } from "./StepIllustration";

export function PermissionStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StepIllustration
        renderContent={(size) => (
          <HaloIcon name="bell-ring-outline" size={size} />
        )}
      />
      <Heading
        title={t("onboarding.permission.title")}
        subtitle={t("onboarding.permission.subtitle")}
      />
      <ListCard>
        <Row
          icon="minus-circle-outline"
          title={t("onboarding.permission.doNotDisturb")}
        />
        <Row icon="cellphone-lock" title={t("onboarding.permission.private")} />
      </ListCard>
    </>
  );
}
