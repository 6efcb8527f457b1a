import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "Ваши моменты — только для вас.",
  introduction:
    "Linen — дневник вашей интимной жизни. Он предназначен для взрослых и не даёт медицинских советов.",
  localTitle: "Остаётся на этом телефоне",
  localDescription: "Без аккаунта и облака. Перед сменой телефона создайте резервную копию.",
  careTitle: "Забота прежде всего",
  careDescription: "Здоровье, безопасность и взаимное согласие",
  ageConfirmation: "Мне уже есть 18 лет",
  readDisclaimer: "Что важно знать",
};
