import type { Offer } from "../../core/services/Billing";

export type Product = Pick<Offer, "productId" | "period">;

/** In display order. The ids are the same in both stores. */
export const PRODUCTS: Product[] = [
  { productId: "app.emberbell.pro.yearly", period: "year" },
  { productId: "app.emberbell.pro.monthly", period: "month" },
];
