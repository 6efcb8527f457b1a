import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "Diário", appearance: "Aparência", data: "Dados", about: "Sobre" },
  lists: "Listas",
  customFields: "Campos personalizados",
  yourData: "Seus dados",
  yourDataValue: "Backup, exportação",
  version: "Linen %{version}",
  theme: {
    title: "Tema",
    colorSchemeLabel: "Claro ou escuro",
    colorScheme: { system: "Sistema", light: "Claro", dark: "Escuro" },
    names: {
      rose: "Rosa",
      graphite: "Grafite",
      clay: "Argila",
      plum: "Ameixa",
      ocean: "Oceano",
      sage: "Sálvia",
    },
    lapsed: "O tema %{name} volta quando você retomar seu plano.",
  },
  language: { title: "Idioma", system: "O mesmo do celular" },
  feedback: {
    title: "Enviar feedback",
    subject: "Feedback sobre o Linen",
    noMailApp:
      "Não há um app de e-mail configurado neste celular. Você pode escrever para este endereço de onde quiser:",
  },
};
