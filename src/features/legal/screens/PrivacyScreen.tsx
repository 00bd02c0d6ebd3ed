import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegalDocument } from "../components/LegalDocument";

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { title, ...sections } = t("legal.privacy", { returnObjects: true });
  return <LegalDocument title={title} sections={Object.values(sections)} />;
}
