import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "Tus momentos, en privado.",
  introduction: "Linen es un diario de tu vida íntima. Es para adultos y no da consejos médicos.",
  localTitle: "Se queda en este teléfono",
  localDescription:
    "Sin cuenta y sin nube. Haz una copia de seguridad antes de cambiar de teléfono.",
  careTitle: "Cuidarse es lo primero",
  careDescription: "Salud, seguridad y consentimiento mutuo",
  ageConfirmation: "Tengo 18 años o más",
  readDisclaimer: "Leer el aviso legal",
};
