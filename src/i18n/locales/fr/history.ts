import type { Messages } from "../../messages";

export const history: Messages["history"] = {
  searchPlaceholder: "Chercher dans notes et listes",
  filter: { partner: "Partenaire", place: "Lieu", rating: "Évaluation" },
  noPartner: "Sans partenaire",
  deletedItem: "Élément supprimé",
  protection: "Protection : %{method}",
  rating: "Évaluation %{rating}",
  period: "%{firstDay} – %{lastDay}",
  removeFilter: "Retirer le filtre : %{name}",
  clearFilters: "Effacer les filtres",
  clear: "Effacer",
  noItems: {
    partner: "Les partenaires que vous ajoutez à vos entrées apparaîtront ici.",
    place: "Les lieux que vous ajoutez à vos entrées apparaîtront ici.",
  },
  findName: "Rechercher un nom",
  noItemMatches: "Aucun nom ne correspond à votre recherche.",
  emptyTitle: "Pas encore d’entrée",
  emptyMessage: "Toutes vos entrées seront ici, les plus récentes en premier.",
  noMatchesTitle: "Aucun résultat",
  noMatchesMessage: "Essayez d’autres mots ou moins de filtres.",
  showAll: "Voir toutes les entrées",
};
