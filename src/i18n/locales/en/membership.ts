export const membership = {
  title: "Linen membership",
  banner: {
    none: "All statistics, themes and more",
    active: "Active. Thank you for your support",
    lapsed: "Ended. Your records are all still here",
  },
  extras: {
    statistics: { title: "Every statistic", description: "Past weeks, months, years and all time" },
    themes: { title: "All six themes", description: "In light and dark" },
    health: { title: "Import from Health", description: "Heart rate and calories from your watch" },
    customFields: { title: "Custom fields", description: "Record whatever matters to you" },
  },
  plansLabel: "Plans",
  plans: {
    yearly: {
      name: "Yearly",
      renewal: "Renews every year",
      buy: "Buy yearly · %{price}",
      terms:
        "Renews at %{price} a year until you cancel in the store, at least a day before it renews. Your records stay yours if it ends.",
    },
    monthly: {
      name: "Monthly",
      renewal: "Renews every month",
      buy: "Buy monthly · %{price}",
      terms:
        "Renews at %{price} a month until you cancel in the store, at least a day before it renews. Your records stay yours if it ends.",
    },
    lifetime: {
      name: "One-time",
      renewal: "Pay once, no renewal",
      buy: "Buy once · %{price}",
      terms:
        "You pay %{price} once and nothing renews. It stays with your store account, also on a new phone.",
    },
  },
  restore: "Restore purchases",
  terms: "Terms",
  privacy: "Privacy",
  offersUnavailable: {
    title: "Prices couldn’t be loaded",
    message: "Check your connection and try again. Your diary works without one.",
  },
  lapsed: "Your membership has ended. Every record is still here, and you can keep adding more.",
  status: {
    timedOut: "The store is taking too long to answer. Please try again.",
    cancelled: "Purchase cancelled. You weren’t charged.",
    pending:
      "Your purchase is waiting for approval or payment. Membership starts as soon as the store confirms it.",
    unreachable: "The store can’t be reached. Check your connection and try again.",
    failed: "The store couldn’t complete the purchase. Nothing has changed.",
    nothingToRestore: "This store account has no active membership to restore.",
    restoreFailed: "Your purchases couldn’t be checked. Nothing has changed. Please try again.",
  },
  active: {
    title: "You’re a member",
    message: "Thank you for keeping Linen independent and free of ads.",
    billing: "Billed through your store account",
    included: "Included",
    manage: "Manage subscription",
    manageFailed: "The store couldn’t be opened. You’ll find your subscriptions in its app.",
    changePlan: "Change plan",
    subscriptionContinues:
      "A one-time purchase doesn’t end a subscription. If you have one, cancel it in the store.",
  },
};
