import type { Messages } from "../../messages";

export const membership: Messages["membership"] = {
  title: "Linen-Mitgliedschaft",
  banner: {
    none: "Alle Statistiken, Designs und mehr",
    active: "Aktiv. Danke für deine Unterstützung",
    lapsed: "Beendet. Deine Einträge sind alle noch da",
  },
  extras: {
    statistics: {
      title: "Alle Statistiken",
      description: "Frühere Wochen, Monate, Jahre und die gesamte Zeit",
    },
    themes: { title: "Alle sechs Designs", description: "In Hell und Dunkel" },
    health: { title: "Import aus Health", description: "Puls und Kalorien von deiner Uhr" },
    customFields: { title: "Eigene Felder", description: "Halte fest, was dir wichtig ist" },
  },
  plansLabel: "Tarife",
  plans: {
    yearly: {
      name: "Jährlich",
      renewal: "Verlängert sich jedes Jahr",
      buy: "Jahresabo kaufen · %{price}",
      terms:
        "Verlängert sich für %{price} pro Jahr, bis du im Store kündigst, spätestens einen Tag vor der Verlängerung. Deine Einträge bleiben dir auch danach.",
    },
    monthly: {
      name: "Monatlich",
      renewal: "Verlängert sich jeden Monat",
      buy: "Monatsabo kaufen · %{price}",
      terms:
        "Verlängert sich für %{price} pro Monat, bis du im Store kündigst, spätestens einen Tag vor der Verlängerung. Deine Einträge bleiben dir auch danach.",
    },
    lifetime: {
      name: "Einmalig",
      renewal: "Einmal zahlen, kein Abo",
      buy: "Einmalig kaufen · %{price}",
      terms:
        "Du zahlst einmalig %{price}, und nichts verlängert sich. Der Kauf bleibt mit deinem Store-Konto verknüpft, auch auf einem neuen Gerät.",
    },
  },
  restore: "Käufe wiederherstellen",
  terms: "Bedingungen",
  privacy: "Datenschutz",
  offersUnavailable: {
    title: "Preise konnten nicht geladen werden",
    message:
      "Prüfe deine Verbindung und versuche es erneut. Dein Tagebuch funktioniert auch offline.",
  },
  lapsed:
    "Deine Mitgliedschaft ist beendet. Alle Einträge sind noch da, und du kannst weitere hinzufügen.",
  status: {
    timedOut: "Der Store braucht zu lange für eine Antwort. Bitte versuche es erneut.",
    cancelled: "Kauf abgebrochen. Dir wurde nichts berechnet.",
    pending:
      "Dein Kauf wartet auf Genehmigung oder Zahlung. Die Mitgliedschaft beginnt, sobald der Store ihn bestätigt.",
    unreachable: "Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.",
    failed: "Der Store konnte den Kauf nicht abschließen. Nichts wurde geändert.",
    nothingToRestore: "Dieses Store-Konto hat keine aktive Mitgliedschaft zum Wiederherstellen.",
    restoreFailed:
      "Deine Käufe konnten nicht geprüft werden. Nichts wurde geändert. Bitte versuche es erneut.",
  },
  active: {
    title: "Du bist Mitglied",
    message: "Danke, dass Linen durch dich unabhängig und werbefrei bleibt.",
    billing: "Abrechnung über dein Store-Konto",
    included: "Enthalten",
    manage: "Abo verwalten",
    manageFailed: "Der Store konnte nicht geöffnet werden. Du findest deine Abos in der Store-App.",
    changePlan: "Tarif wechseln",
    subscriptionContinues:
      "Ein Einmalkauf beendet kein Abo. Falls du eines hast, kündige es im Store.",
  },
};
