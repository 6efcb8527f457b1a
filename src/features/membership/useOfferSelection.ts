import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { MembershipPlan, Offer } from "../../domain/membership";
import { useServices } from "../../hooks/useServices";
import { applyStoreTimeout } from "./storeTimeout";

export interface OfferSelection {
  /** `undefined` while loading and after a failure. */
  offers: Offer[] | undefined;
  /** The first offer until another is selected. */
  selectedOffer: Offer | undefined;
  isError: boolean;
  selectPlan: (plan: MembershipPlan) => void;
  reloadOffers: () => void;
}

/** Loads the store's offers, except `excludedPlan`, once per mount. */
export function useOfferSelection(excludedPlan: MembershipPlan | null): OfferSelection {
  const { billing } = useServices();
  const [selectedPlan, selectPlan] = useState<MembershipPlan | null>(null);
  const query = useQuery({
    queryKey: ["offers"],
    queryFn: () => applyStoreTimeout(billing.getOffers()),
    staleTime: "static",
    gcTime: 0,
  });
  const offers = query.data?.filter(({ plan }) => plan !== excludedPlan);
  return {
    offers,
    selectedOffer: offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0],
    isError: query.isError,
    selectPlan,
    reloadOffers: () => void query.refetch(),
  };
}
