import type { Messages } from "../../messages";

export const legal: Messages["legal"] = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "Hinweise",
    adultsTitle: "Für Erwachsene",
    adultsText: "Um Linen zu nutzen, musst du mindestens 18 Jahre alt sein.",
    personalTitle: "Für persönliche Einträge",
    personalText:
      "Linen bewahrt deine eigenen Notizen auf. Die Zahlen beschreiben nur, was du eingegeben hast.",
    medicalTitle: "Kein medizinischer Rat",
    medicalText:
      "Nichts in Linen ist ein Rat, eine Diagnose oder ein Mittel zur Vorbeugung. Wende dich mit Gesundheitsfragen an qualifizierte Fachleute.",
    careTitle: "Nutze es achtsam",
    careText:
      "Stelle Gesundheit, Sicherheit und gegenseitiges Einverständnis an erste Stelle und achte die Privatsphäre aller, über die du schreibst.",
  },
  privacy: {
    title: "Datenschutz",
    localTitle: "Alles bleibt auf diesem Gerät",
    localText:
      "Linen hat kein Konto, keinen Server, keine Werbung und keine Nutzungsanalyse. Deine Eingaben werden auf diesem Gerät verschlüsselt und sind von Cloud-Backups ausgenommen. Wir erhalten sie nie.",
    healthTitle: "Gesundheits\u00addaten",
    healthText:
      "Wenn du es erlaubst, liest Linen Herzfrequenz und Aktivitätsenergie für eine Zeit deiner Wahl, und zwar nur auf deinen Wunsch. Die Zusammenfassung wird mit deinem Eintrag gespeichert. Linen schreibt nie in deine Gesundheits-App und gibt Gelesenes nicht weiter.",
    purchasesTitle: "Käufe",
    purchasesText:
      "Die Zahlung läuft über Apple oder Google. Linen speichert nur, welche Mitgliedschaft du hast und wann sie zuletzt geprüft wurde.",
    sharingTitle: "Was du selbst sendest",
    sharingText:
      "Exporte und Backups gehen dorthin, wohin du sie sendest. Eine Feedback-Mail enthält deinen Text sowie die App- und Systemversion.",
    deletionTitle: "Löschen",
    deletionText:
      "„Alle Daten löschen“ entfernt alles, was Linen auf diesem Gerät speichert, samt Schlüssel. Zuvor exportierte Dateien bleiben unberührt.",
  },
  terms: {
    title: "Bedingungen",
    useTitle: "Nutzung von Linen",
    useText:
      "Linen ist für den persönlichen Gebrauch durch Erwachsene lizenziert und wird im vorliegenden Zustand bereitgestellt. Deine gesetzlichen Verbraucherrechte bleiben unberührt.",
    dataTitle: "Deine Einträge gehören dir",
    dataText:
      "Es gibt sie nur auf diesem Gerät. Gehen Gerät, Code oder Backup-Passwort verloren, können wir nichts wiederherstellen. Bewahre daher ein Backup auf.",
    renewalTitle: "Verlängerung",
    renewalText:
      "Monatliche und jährliche Mitgliedschaften werden über dein Store-Konto abgerechnet und verlängern sich zum angezeigten Preis, sofern du nicht mindestens 24 Stunden vor Ende der Laufzeit kündigst. Der Einmalkauf verlängert sich nie.",
    cancellationTitle: "Kündigung und Erstattung",
    cancellationText:
      "Du kannst jederzeit in deinem Store-Konto kündigen. Erstattungen laufen über Apple oder Google. Endet eine Mitgliedschaft, behältst du alle Einträge und kannst weiterhin welche hinzufügen, bearbeiten und exportieren.",
  },
};
