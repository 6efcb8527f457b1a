import type { Messages } from "../../messages";

export const calendar: Messages["calendar"] = {
  previousMonth: "Vorheriger Monat",
  nextMonth: "Nächster Monat",
  chooseMonth: "Monat wählen",
  previousYear: "Vorheriges Jahr",
  nextYear: "Nächstes Jahr",
  averageRating: "durchschnittliche Bewertung %{rating}",
  emptyTitle: "Noch keine Einträge",
  emptyMessage: "Was du hinzufügst, bleibt auf diesem Gerät.",
  restoreBackup: "Backup wiederherstellen",
  emptyDay: "Kein Eintrag an diesem Tag.",
  timer: {
    start: "Timer starten",
    since: "seit %{time}",
    elapsed: "Timer läuft seit %{duration}, gestartet um %{time}",
    finish: "Beenden",
    discard: "Timer verwerfen",
    discardTitle: "Timer verwerfen?",
    discardMessage: "Er stoppt, und es wird kein Eintrag gespeichert.",
  },
};
