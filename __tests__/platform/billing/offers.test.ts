import {
  listOffers,
  selectStoreOffer,
} from "../../../src/platform/billing/offers";
import { createStoreOffer, MONTHLY_ID, YEARLY_ID } from "./storeFixtures";

const BASE_PLAN = createStoreOffer(YEARLY_ID);
const DISCOUNT = {
  ...BASE_PLAN,
  offerToken: "token-discount",
  phases: [
    { priceText: "$9.99", isFree: false, period: "P1Y" },
    ...BASE_PLAN.phases,
  ],
};

describe("selectStoreOffer", () => {
  it("selects the longest free trial", () => {
    const weekTrial = createStoreOffer(YEARLY_ID, "P1W");
    const offers = [BASE_PLAN, createStoreOffer(YEARLY_ID, "P3D"), weekTrial];

    expect(selectStoreOffer(offers, YEARLY_ID)).toBe(weekTrial);
  });

  it("prefers the base plan to a paid introductory offer", () => {
    expect(selectStoreOffer([DISCOUNT, BASE_PLAN], YEARLY_ID)).toBe(BASE_PLAN);
  });

  it("ignores the offers of other products", () => {
    expect(selectStoreOffer([BASE_PLAN], MONTHLY_ID)).toBeUndefined();
  });
});

describe("listOffers", () => {
  it("lists the yearly offer first, with the recurring prices", () => {
    const storeOffers = [
      createStoreOffer(MONTHLY_ID),
      createStoreOffer(YEARLY_ID, "P7D"),
    ];

    expect(listOffers(storeOffers)).toEqual([
      {
        productId: YEARLY_ID,
        period: "year",
        priceText: "$19.99",
        trialDayCount: 7,
      },
      {
        productId: MONTHLY_ID,
        period: "month",
        priceText: "$2.99",
        trialDayCount: null,
      },
    ]);
  });

  it.each([
    ["P3D", 3],
    ["P1W", 7],
    ["P2W", 14],
    ["P1M", 30],
  ])("converts the trial period %s to %i days", (period, dayCount) => {
    const [offer] = listOffers([createStoreOffer(YEARLY_ID, period)]);

    expect(offer.trialDayCount).toBe(dayCount);
  });

  it("does not present a paid introductory phase as a trial", () => {
    expect(listOffers([DISCOUNT])).toMatchObject([
      { priceText: "$19.99", trialDayCount: null },
    ]);
  });

  it("rejects a malformed trial period", () => {
    expect(() => listOffers([createStoreOffer(YEARLY_ID, "7 days")])).toThrow(
      'received "7 days"',
    );
  });

  it("rejects an offer without a pricing phase", () => {
    expect(() => listOffers([{ ...BASE_PLAN, phases: [] }])).toThrow(
      "has no pricing phase",
    );
  });
});
