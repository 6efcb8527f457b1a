import type { Messages } from "../../messages";

export const lock: Messages["lock"] = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "Letzte Ziffer löschen",
    progress: "Eingegebene Ziffern: %{entered} von %{total}",
  },
  entry: {
    title: "Code eingeben",
    verificationTitle: "Bestätige, dass du es bist",
    verificationHint: "Gib deinen Code ein, um fortzufahren.",
    wrong: "Falscher Code. Versuche es erneut.",
    cooldown: "Zu viele Versuche. Nächster Versuch in %{time}",
    cooldownAnnouncement: {
      one: "Zu viele Versuche. Nächster Versuch in %{count} Sekunde.",
      other: "Zu viele Versuche. Nächster Versuch in %{count} Sekunden.",
    },
    delayed:
      "Der Speicher ist vielleicht voll. Lass Linen geöffnet: Die Prüfung dauert 30 Sekunden.",
    failed: "Der Code konnte nicht geprüft werden. Versuche es erneut.",
    unreadableTitle: "Der Code lässt sich nicht prüfen",
    unreadableMessage:
      "Der sichere Speicher dieses Geräts hat nicht geantwortet. Nichts wurde gelöscht. Versuche es erneut oder starte das Gerät neu.",
    missingTitle: "Linen lässt sich nicht entsperren",
    missingMessage:
      "Der Code ist nicht mehr im sicheren Speicher dieses Geräts. Wenn ein Neustart nicht hilft, kommst du nur wieder hinein, indem du alle Daten löschst. Danach kannst du ein Backup wiederherstellen.",
  },
  biometrics: {
    face: {
      name: "Gesichts\u00aderkennung",
      use: "Gesichtserkennung nutzen",
      offerTitle: "Mit einem Blick entsperren?",
    },
    fingerprint: {
      name: "Fingerabdruck",
      use: "Fingerabdruck nutzen",
      offerTitle: "Mit dem Finger entsperren?",
    },
    unlockPrompt: "Linen entsperren",
    usePasscode: "Code verwenden",
    changed:
      "Fingerabdrücke oder Gesichter auf diesem Gerät wurden geändert. Linen nutzt sie nicht mehr.",
    notRecognized:
      "Du wurdest nicht erkannt, daher bleibt die Funktion aus. Du kannst es erneut versuchen.",
  },
  forgot: {
    title: "Code vergessen?",
    message:
      "Der Code lässt sich weder wiederherstellen noch zurücksetzen. Du kommst nur wieder hinein, indem du alle Daten löschst und neu beginnst. Wenn du ein Backup hast, kannst du es danach wiederherstellen.",
    biometricsHint:
      "Du kannst Linen noch ohne Code entsperren. Tu das zuerst und erstelle unter „Optionen“ ein Backup.",
    ownerPrompt: "Bestätige, dass dies dein Gerät ist",
    ownerFailed:
      "Um alle Daten zu löschen, bestätige zuerst, dass dies dein Gerät ist. Nichts wurde gelöscht.",
  },
  deletion: {
    action: "Alle Daten löschen",
    firstTitle: "Alle Daten löschen?",
    firstMessage:
      "Alle Einträge, Listen und Einstellungen in Linen werden samt Code von diesem Gerät gelöscht. Anderswo gespeicherte Backups bleiben erhalten, und eine Mitgliedschaft wird nicht gekündigt.",
    finalTitle: "Das lässt sich nicht rückgängig machen",
    finalMessage: "Linen hat keine weitere Kopie. Ohne Backup lässt sich nichts zurückholen.",
    acknowledgement: "Mir ist klar, dass das endgültig ist",
    confirm: "Alles löschen",
  },
  setup: {
    skip: "Überspringen",
    notNow: "Nicht jetzt",
    chooseTitle: "Wähle einen Code",
    changeTitle: "Neuer Code",
    chooseHint:
      "Er lässt sich nicht wiederherstellen. Vergisst du ihn, bleibt nur, alle Daten zu löschen.",
    confirmTitle: "Erneut eingeben",
    confirmHint: "Gib denselben Code noch einmal ein, um sicherzugehen, dass er stimmt.",
    startOver: "Neu beginnen",
    mismatch: "Die Codes stimmen nicht überein. Wähle einen und gib ihn zweimal ein.",
    lengthLabel: "Codelänge",
    length: { one: "%{count} Ziffer", other: "%{count} Ziffern" },
    biometricsMessage:
      "Dein Code ist festgelegt und funktioniert immer. Alle, deren Fingerabdruck oder Gesicht auf diesem Gerät gespeichert ist, könnten Linen ebenfalls entsperren.",
  },
  offer: {
    title: "Nur für deine Augen",
    description: "Mit einem Code kannst nur du Linen öffnen.",
    action: "Code festlegen",
  },
  settings: {
    title: "Privatsphäre",
    appLock: "App-Sperre",
    lockAfter: "Sperren nach",
    changePasscode: "Code ändern",
    passcodeChanged: "Dein Code wurde geändert.",
    delay: { "0s": "Sofort", "30s": "30 Sekunden", "60s": "1 Minute", "300s": "5 Minuten" },
  },
};
