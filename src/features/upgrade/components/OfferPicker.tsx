import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { joinLabel, Touchable } from "../../../components/Touchable";
import type { Offer } from "../../../core/services/Billing";
import { useSelectionOutline } from "../../../hooks/useSelectionOutline";
import { useAppTheme } from "../../../theme/appTheme";
import { radius, spacing } from "../../../theme/metrics";
import { PurchaseAction } from "./PurchaseAction";

interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

function OfferOption({
  offer,
  isSelected,
  onSelect,
}: OfferOptionProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const outline = useSelectionOutline(isSelected);
  const name = t(`upgrade.plans.${offer.period}`);
  const price = t(`upgrade.price.${offer.period}`, { price: offer.priceText });

  return (
    <Touchable
      role="radio"
      label={joinLabel(name, price)}
      isSelected={isSelected}
      onPress={onSelect}
      style={[styles.option, outline, { backgroundColor: palette.surface }]}
    >
      <AppText tone="muted">{name}</AppText>
      <AppText variant="labelLarge">{price}</AppText>
    </Touchable>
  );
}

export function OfferPicker({ offers }: { offers: Offer[] }): ReactElement {
  const [selectedOffer, setSelectedOffer] = useState(offers[0]);
  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {offers.map((offer) => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => setSelectedOffer(offer)}
          />
        ))}
      </View>
      {selectedOffer && <PurchaseAction offer={selectedOffer} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: "48%",
    maxWidth: "100%",
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
});
