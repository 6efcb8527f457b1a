import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "Tagebuch", appearance: "Darstellung", data: "Daten", about: "Info" },
  lists: "Listen",
  customFields: "Eigene Felder",
  yourData: "Deine Daten",
  yourDataValue: "Backup, Export",
  version: "Linen %{version}",
  theme: {
    title: "Design",
    colorSchemeLabel: "Hell oder dunkel",
    colorScheme: { system: "System", light: "Hell", dark: "Dunkel" },
    names: {
      rose: "Rosé",
      graphite: "Graphit",
      clay: "Ton",
      plum: "Pflaume",
      ocean: "Ozean",
      sage: "Salbei",
    },
    lapsed: "„%{name}“ kehrt mit deiner Mitgliedschaft zurück.",
  },
  language: { title: "Sprache", system: "Wie dieses Gerät" },
  feedback: {
    title: "Feedback senden",
    subject: "Feedback zu Linen",
    noMailApp:
      "Auf diesem Gerät ist keine Mail-App eingerichtet. Du kannst von überall an diese Adresse schreiben:",
  },
};
