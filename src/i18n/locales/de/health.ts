import type { Messages } from "../../messages";

export const health: Messages["health"] = {
  title: "Health",
  import: "Aus Health importieren",
  openSettings: "Einstellungen öffnen",
  settingsFailed:
    "Die Einstellungen konnten nicht geöffnet werden. Du findest sie in der Gesundheits-App deines Geräts.",
  result: {
    imported: "Puls und Kalorien importiert.",
    noHeartRate: "Kalorien importiert. Health hat für diese Zeit keinen Puls.",
    noCalories: "Puls importiert. Health hat für diese Zeit keine Kalorien.",
    noData: "Keine Gesundheitsdaten für diese Zeit",
    denied: "Erlaube den Zugriff auf Health in den Systemeinstellungen",
    unavailable:
      "Health ist auf diesem Gerät nicht verfügbar. Du kannst die Werte selbst eingeben.",
    failed: "Health konnte nicht gelesen werden. Bitte versuche es erneut.",
    noDuration: "Gib zuerst eine Dauer ein, damit Linen weiß, um welche Zeit es geht.",
  },
  outOfRange: {
    calories:
      "Health meldet %{value} kcal. Ein Eintrag erlaubt %{min} bis %{max}, daher wurde der Wert ausgelassen.",
    hrAvg:
      "Health meldet im Schnitt %{value} bpm. Ein Eintrag erlaubt %{min} bis %{max}, daher wurde der Wert ausgelassen.",
    hrMax:
      "Health meldet maximal %{value} bpm. Ein Eintrag erlaubt %{min} bis %{max}, daher wurde der Wert ausgelassen.",
  },
  permission: {
    notRequested: {
      value: "Nicht eingerichtet",
      title: "Ergänze Einträge mit Daten deiner Uhr",
      message:
        "Mitglieder können Puls und Kalorien importieren. Selbst eingeben ist immer kostenlos.",
    },
    granted: {
      value: "Erlaubt",
      title: "Zugriff auf Health ist erlaubt",
      message:
        "Tippe in einem Eintrag auf „Aus Health importieren“, um Puls und Kalorien zu übernehmen.",
    },
    unknown: {
      value: "In Health festgelegt",
      title: "Der Zugriff wird in der Health-App festgelegt",
      message:
        "Dieses Gerät teilt Apps nicht mit, was du erlaubt hast. Öffne zum Prüfen Health und tippe auf dein Bild, dann auf „Apps“ und „Linen“.",
    },
    denied: {
      value: "Nicht erlaubt",
      title: "Zugriff auf Health ist aus",
      message:
        "Erlaube den Zugriff auf Health in den Systemeinstellungen, um Puls und Kalorien zu importieren.",
    },
    unavailable: {
      value: "Nicht verfügbar",
      title: "Health ist nicht verfügbar",
      message:
        "Auf diesem Gerät gibt es keine Gesundheits-App, die Linen lesen kann, oder sie braucht ein Update. Du kannst die Werte selbst eingeben.",
    },
  },
  allow: "Health-Zugriff erlauben",
  requestFailed: "Health hat nicht geantwortet. Bitte versuche es erneut.",
  androidStoreName: "Health Connect",
  androidStoreDescription: "Von dort liest Linen Gesundheitsdaten auf diesem Gerät",
  factsTitle: "So funktioniert es",
  facts: {
    scope: { title: "Zwei Messwerte", description: "Nur Herzfrequenz und Aktivitätsenergie" },
    timing: {
      title: "Nur auf deinen Wunsch",
      description: "Und nur für die Zeit des jeweiligen Eintrags",
    },
    readOnly: { title: "Nichts fließt zurück", description: "Linen schreibt nie Daten in Health" },
  },
};
