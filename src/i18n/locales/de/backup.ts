import type { Messages } from "../../messages";

export const backup: Messages["backup"] = {
  summary: {
    title: {
      one: "%{count} Eintrag, nur auf diesem Gerät",
      other: "%{count} Einträge, nur auf diesem Gerät",
    },
    emptyTitle: "Noch keine Einträge auf diesem Gerät",
    message:
      "Dein Tagebuch ist verschlüsselt und von Cloud-Backups ausgenommen. Erstelle ein Backup, bevor du das Gerät wechselst.",
    neverExported: "Noch nicht exportiert",
    exported: "Exportiert am %{date}",
    recordsSince: { one: "seitdem %{count} Eintrag", other: "seitdem %{count} Einträge" },
  },
  export: {
    backUp: "Backup mit Passwort",
    plainSection: "Ohne Passwort exportieren",
    json: "Als JSON exportieren",
    csv: "Als Tabelle exportieren",
    csvValue: "CSV",
    preparing: "Datei wird vorbereitet",
    shared: "Die Datei ging an die gewählte App. Prüfe, ob sie dort angekommen ist.",
    failed:
      "Die Datei konnte nicht erstellt oder geteilt werden. Dein Tagebuch ist unverändert. Bitte versuche es erneut.",
    tooLarge:
      "Die Datei wäre größer als %{maxMegabytes} MB. Mehr kann Linen nicht wiederherstellen, deshalb wurde sie nicht erstellt. Du kannst weiterhin als Tabelle exportieren.",
  },
  password: {
    label: "Passwort",
    repeatLabel: "Passwort wiederholen",
    warning:
      "Dieses Passwort lässt sich nicht wiederherstellen. Ohne Passwort kann niemand das Backup öffnen, auch du nicht.",
    create: "Backup erstellen",
    tooShort: "Verwende mindestens %{min} Zeichen.",
    reserved: "Ein Passwort darf nicht mit x' beginnen und mit ' enden. Wähle ein anderes.",
    mismatch: "Die Passwörter stimmen nicht überein.",
    enterTitle: "Passwort eingeben",
    enterMessage:
      "Gemeint ist das Passwort, das du für dieses Backup gewählt hast, nicht dein Code.",
    open: "Backup öffnen",
    wrong:
      "Mit diesem Passwort lässt sich die Datei nicht öffnen. Wenn es sicher stimmt, ist die Datei beschädigt oder kein Linen-Backup.",
  },
  reminder: {
    title: "Zeit für ein Backup?",
    description: {
      one: "%{count} Eintrag auf diesem Gerät wurde noch nicht exportiert.",
      other: "%{count} Einträge auf diesem Gerät wurden noch nicht exportiert.",
    },
    action: "Zum Backup",
    dismiss: "Später",
  },
  import: {
    title: "Import",
    open: "Backup oder Datei importieren",
    heading: "Bring dein Tagebuch mit",
    message: "Du siehst, was eine Datei enthält, bevor etwas hinzugefügt wird.",
    backupTitle: "Ein Linen-Backup",
    backupDescription: "Mit dem Passwort, das du dafür gewählt hast",
    jsonTitle: "Ein JSON-Export",
    jsonDescription: "Einträge, Listen und eigene Felder",
    csvTitle: "Eine Tabelle",
    csvDescription: "Aus Linen oder selbst geführt, als CSV UTF-8 gespeichert",
    choose: "Datei wählen",
    chooseAnother: "Andere Datei wählen",
    onlyAdds: "Was schon in deinem Tagebuch steht, bleibt unverändert.",
    reading: "Datei wird gelesen",
    comparing: "Abgleich mit deinem Tagebuch",
    writing: "Dein Tagebuch wird ergänzt",
    doneTitle: { one: "%{count} Eintrag hinzugefügt", other: "%{count} Einträge hinzugefügt" },
    doneListsTitle: "Deine Listen sind aktuell",
    doneMessage: "Sonst wurde in deinem Tagebuch nichts geändert.",
  },
  fileErrors: {
    title: "Diese Datei lässt sich nicht importieren",
    unchanged: "Dein Tagebuch ist unverändert.",
    tooLarge: "Sie ist größer als %{maxMegabytes} MB. Mehr kann Linen nicht lesen.",
    empty: "Sie enthält keine Einträge.",
    notUtf8:
      "Ihr Text ist nicht in UTF-8 codiert. Öffne sie in deiner Tabellen-App und speichere sie als CSV UTF-8.",
    foreign:
      "Sie ist weder ein Linen-Export noch ein vollständiges Backup. Falls es eine Tabelle ist, speichere sie als CSV UTF-8.",
    damaged: "Sie ist beschädigt oder unvollständig. Versuche es mit einer anderen Kopie.",
    newerVersion:
      "Sie stammt aus einer neueren Version von Linen. Aktualisiere die App und versuche es erneut.",
    noTable:
      "Sie enthält keine Tabelle mit Datumsangaben. Falls es eine Tabelle ist, ergänze eine Spalte „Datum“ und speichere sie als CSV UTF-8.",
    tooManyColumns: "Sie hat mehr als %{maxColumns} Spalten. Entferne die, die du nicht brauchst.",
    unclosedQuote:
      "In Zeile %{row} steht ein Anführungszeichen falsch, oder die Datei bricht dort ab. Korrigiere die Zeile und speichere die Datei erneut.",
    unreadable:
      "Sie konnte nicht geöffnet werden. Falls sie in einer Cloud liegt, lade sie zuerst auf dieses Gerät.",
  },
  preview: {
    title: { one: "%{count} neuer Eintrag", other: "%{count} neue Einträge" },
    emptyTitle: "Keine neuen Einträge",
    needsDateTitle: "Wähle die Datumsspalte",
    needsAnswerTitle: "Deine Antwort fehlt noch",
    openQuestions: {
      one: "%{count} Frage vor dem Import",
      other: "%{count} Fragen vor dem Import",
    },
    ready: "Bereit zum Import",
    nothingNew: "Diese Datei enthält nichts Neues für dein Tagebuch",
    present: "Schon in deinem Tagebuch",
    differing: {
      one: "%{count} weicht von der Datei ab. Deine Version bleibt erhalten.",
      other: "%{count} weichen von der Datei ab. Deine Versionen bleiben erhalten.",
    },
    newEntries: "Neu in deinen Listen",
    customField: "Eigenes Feld",
    unreadable: "Nicht lesbare Zeilen",
    unreadableHint:
      "Sie werden ausgelassen. Korrigiere sie und importiere die Datei erneut: Nichts wird doppelt hinzugefügt.",
    firstRecord: "Erster Eintrag",
    confirm: { one: "%{count} Eintrag importieren", other: "%{count} Einträge importieren" },
    confirmLists: "Listen importieren",
  },
  questions: {
    dateOrder: "Welches Datum ist %{example}?",
    durationFormat: "Wie lang ist %{example}?",
    time: "Welche Uhrzeit soll gelten?",
    durationMin: "Welche Dauer soll gelten?",
    protection: "Welcher Schutz soll gelten?",
    missing: {
      one: "Bei %{count} Eintrag fehlt die Angabe in der Datei.",
      other: "Bei %{count} Einträgen fehlt die Angabe in der Datei.",
    },
  },
  columns: {
    title: "Spalten",
    usedCount: "%{used} von %{total}",
    ignoredNames: "Nicht importiert: %{names}",
    untitled: "Spalte %{number}",
    hint: "Wähle eine Spalte, um zu ändern, als was sie importiert wird.",
    choose: "„%{name}“ importieren als",
    needsDate: "Linen muss wissen, in welcher Spalte das Datum steht.",
    chooseDate: "Spalte wählen",
    end: "Endzeit",
    ignored: "Nicht importiert",
  },
  rowErrors: {
    row: "Zeile %{number}",
    record: "Eintrag %{number}",
    value: "%{field}: %{value}",
    date: "Gib ein gültiges Datum ein, etwa 2025-03-24.",
    time: "Gib eine Uhrzeit ein, etwa 21:30.",
    missingMeridiem:
      "Es ist unklar, ob Beginn und Ende vor oder nach Mittag liegen. Schreibe beide im 24-Stunden-Format, etwa 09:30 und 21:30.",
    rating: "Gib als Bewertung eine ganze Zahl von 1 bis 5 ein.",
    protection: "Gib einen dieser Werte ein: %{names}.",
    notesTooLong: "Notizen dürfen bis zu %{max} Zeichen haben.",
    nameTooLong: "Ein Name darf bis zu %{max} Zeichen haben.",
    notBool: "Gib „Ja“ oder „Nein“ ein.",
    extraCells:
      "Die Zeile hat mehr Zellen, als es Spalten gibt. Setze Text mit Kommas in Anführungszeichen.",
    incomplete: "Die Datei endet mitten in dieser Zeile.",
    invalidValue: "Dieser Wert fehlt oder ist ungültig.",
    unknownReference:
      "Der Eintrag verweist auf ein Listenelement oder Feld, das in der Datei fehlt.",
    duplicateId: "Ein früherer Eintrag in der Datei hat dieselbe ID.",
  },
};
