import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "Vos moments, rien qu’à vous.",
  introduction:
    "Linen est un journal de votre vie intime. Il s’adresse aux adultes et ne donne aucun avis médical.",
  localTitle: "Tout reste sur ce téléphone",
  localDescription: "Ni compte ni cloud. Faites une sauvegarde avant de changer de téléphone.",
  careTitle: "Prendre soin, avant tout",
  careDescription: "Santé, sécurité et consentement mutuel",
  ageConfirmation: "J’ai 18 ans ou plus",
  readDisclaimer: "Lire l’avertissement",
};
