import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "Seus momentos, só seus.",
  introduction:
    "O Linen é um diário da sua vida íntima. É para adultos e não dá orientação médica.",
  localTitle: "Fica neste celular",
  localDescription: "Sem conta e sem nuvem. Faça um backup antes de trocar de celular.",
  careTitle: "O cuidado vem primeiro",
  careDescription: "Saúde, segurança e consentimento mútuo",
  ageConfirmation: "Tenho 18 anos ou mais",
  readDisclaimer: "Ler o aviso legal",
};
