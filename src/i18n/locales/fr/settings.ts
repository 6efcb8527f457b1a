import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "Journal", appearance: "Apparence", data: "Données", about: "À propos" },
  lists: "Listes",
  customFields: "Champs personnalisés",
  yourData: "Vos données",
  yourDataValue: "Sauvegarde, export",
  version: "Linen %{version}",
  theme: {
    title: "Thème",
    colorSchemeLabel: "Clair ou sombre",
    colorScheme: { system: "Système", light: "Clair", dark: "Sombre" },
    names: {
      rose: "Rose",
      graphite: "Graphite",
      clay: "Argile",
      plum: "Prune",
      ocean: "Océan",
      sage: "Sauge",
    },
    lapsed: "Le thème %{name} reviendra avec votre adhésion.",
  },
  language: { title: "Langue", system: "Celle du téléphone" },
  feedback: {
    title: "Envoyer un commentaire",
    subject: "Commentaire sur Linen",
    noMailApp:
      "Aucune app d’e-mail n’est configurée sur ce téléphone. Vous pouvez écrire à cette adresse par un autre moyen :",
  },
};
