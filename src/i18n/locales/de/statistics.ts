import type { Messages } from "../../messages";

export const statistics: Messages["statistics"] = {
  period: {
    label: "Zeitraum",
    kind: { week: "Woche", month: "Monat", year: "Jahr", all: "Alles" },
    previous: { week: "Vorherige Woche", month: "Vorheriger Monat", year: "Vorheriges Jahr" },
    next: { week: "Nächste Woche", month: "Nächster Monat", year: "Nächstes Jahr" },
    range: "%{from} – %{to}",
    since: "Seit %{date}",
  },
  empty: {
    title: "Mit Einträgen entsteht deine Statistik",
    diaryMessage: "Muster zeigen sich nach dem ersten Eintrag.",
    periodMessage: "In diesem Zeitraum gibt es keine Einträge.",
  },
  prompt: {
    title: {
      week: "Sieh deine früheren Wochen",
      month: "Sieh deinen ganzen Monat",
      year: "Sieh dein ganzes Jahr",
      all: "Sieh alles, von Anfang an",
    },
    message:
      "Mitglieder sehen jede Woche, jeden Monat und jedes Jahr. Die Statistik der aktuellen Woche ist immer kostenlos.",
    seeMembership: "Mitgliedschaft ansehen",
    backToWeek: "Zur aktuellen Woche",
  },
  summary: {
    recordCount: "Einträge",
    averageRating: "Ø Bewertung",
    totalDuration: "Gesamtdauer",
    averageDuration: "Ø Dauer",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating} von 5",
    notRated: "Nicht bewertet",
    hours: "%{hours} h",
    hoursAndMinutes: "%{hours}:%{minutes} h",
  },
  trend: {
    title: "Trend",
    unit: { day: "Einträge pro Tag", month: "Einträge pro Monat", year: "Einträge pro Jahr" },
  },
  duration: {
    title: "Dauer",
    unit: {
      day: "mittlere Minuten je Tag",
      month: "mittlere Minuten je Monat",
      year: "mittlere Minuten je Jahr",
    },
  },
  yearGrid: {
    title: "Dein Jahr",
    description: "Tage mit Einträgen",
    dayCount: { one: "%{count} Tag", other: "%{count} Tage" },
  },
  weekdays: {
    title: "Wochentage",
    finding: "%{weekday} ist dein häufigster Tag",
    description: "Einträge nach Wochentag",
  },
  timeOfDay: {
    title: "Tageszeit",
    finding: {
      morning: "Morgens ist deine häufigste Zeit",
      afternoon: "Nachmittags ist deine häufigste Zeit",
      evening: "Abends ist deine häufigste Zeit",
      night: "Nachts ist deine häufigste Zeit",
    },
    description: "Einträge nach Stunde des Beginns",
  },
  shares: {
    protection: "Schutz",
    ofRecords: "Anteil der Einträge",
    shareOfRecords: "%{share} der Einträge",
    noPartner: "Ohne Partner",
    partnerNote: "Ein Eintrag mit zwei Partnern zählt für beide.",
  },
  topItems: {
    place: "Häufigste Orte",
    pose: "Häufigste Stellungen",
    prop: "Häufigste Accessoires",
    clothing: "Häufigste Kleidung",
  },
  averageRating: "durchschnittliche Bewertung %{rating}",
  showAll: "Alle %{count} anzeigen",
  showFewer: "Weniger anzeigen",
  chart: {
    description: "%{title}. %{values}",
    value: "%{label}: %{value}",
    valueSeparator: "; ",
  },
};
