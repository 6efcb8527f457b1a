export const settings = {
  sections: { diary: "Diary", appearance: "Appearance", data: "Data", about: "About" },
  lists: "Lists",
  customFields: "Custom fields",
  yourData: "Your data",
  yourDataValue: "Back up, export",
  version: "Linen %{version}",
  theme: {
    title: "Theme",
    colorSchemeLabel: "Light or dark",
    colorScheme: { system: "System", light: "Light", dark: "Dark" },
    names: {
      rose: "Rose",
      graphite: "Graphite",
      clay: "Clay",
      plum: "Plum",
      ocean: "Ocean",
      sage: "Sage",
    },
    lapsed: "%{name} comes back when your membership does.",
  },
  language: { title: "Language", system: "Same as this phone" },
  feedback: {
    title: "Send feedback",
    subject: "Linen feedback",
    noMailApp: "No mail app is set up on this phone. You can write to this address from anywhere:",
  },
};
