import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "Deine Momente, ganz privat.",
  introduction:
    "Linen ist ein Tagebuch für dein Liebesleben. Es ist für Erwachsene und gibt keinen medizinischen Rat.",
  localTitle: "Bleibt auf diesem Gerät",
  localDescription: "Kein Konto, keine Cloud. Erstelle ein Backup, bevor du das Gerät wechselst.",
  careTitle: "Achtsamkeit geht vor",
  careDescription: "Gesundheit, Sicherheit und gegenseitiges Einverständnis",
  ageConfirmation: "Ich bin mindestens 18 Jahre alt",
  readDisclaimer: "Hinweise lesen",
};
