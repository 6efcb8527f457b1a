import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "In Notizen und Listen suchen",
  filter: { partner: "Partner", place: "Ort", rating: "Bewertung" },
  noPartner: "Ohne Partner",
  deletedItem: "Gelöschtes Element",
  protection: "Schutz: %{method}",
  rating: "Bewertung %{rating}",
  period: "%{firstDay} – %{lastDay}",
  removeFilter: "Filter entfernen: %{name}",
  clearFilters: "Filter zurücksetzen",
  clear: "Zurücksetzen",
  noItems: {
    partner: "Hier erscheinen die Partner aus deinen Einträgen.",
    place: "Hier erscheinen die Orte aus deinen Einträgen.",
  },
  findName: "Namen suchen",
  noItemMatches: "Kein Name passt zu deiner Suche.",
  emptyTitle: "Noch keine Einträge",
  emptyMessage: "Hier steht alles, was du festhältst, das Neueste zuerst.",
  noMatchesTitle: "Keine Treffer",
  noMatchesMessage: "Versuche es mit anderen Wörtern oder weniger Filtern.",
  showAll: "Alle Einträge anzeigen",
};
