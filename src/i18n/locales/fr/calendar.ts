import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "Mois précédent",
  nextMonth: "Mois suivant",
  chooseMonth: "Choisir le mois",
  previousYear: "Année précédente",
  nextYear: "Année suivante",
  averageRating: "évaluation moyenne : %{rating}",
  emptyTitle: "Pas encore d’entrée",
  emptyMessage: "Ce que vous ajoutez reste sur ce téléphone.",
  restoreBackup: "Restaurer une sauvegarde",
  emptyDay: "Aucune entrée ce jour-là.",
  timer: {
    start: "Lancer le chrono",
    since: "depuis %{time}",
    elapsed: "Chrono en cours : %{duration}, depuis %{time}",
    finish: "Terminer",
    discard: "Abandonner le chrono",
    discardTitle: "Abandonner le chrono ?",
    discardMessage: "Il s’arrête et aucune entrée n’est enregistrée.",
  },
};
