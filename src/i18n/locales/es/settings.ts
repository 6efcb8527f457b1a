import type { Messages } from "../../messages";

export const settings: Messages["settings"] = {
  sections: { diary: "Diario", appearance: "Apariencia", data: "Datos", about: "Acerca de" },
  lists: "Listas",
  customFields: "Campos propios",
  yourData: "Tus datos",
  yourDataValue: "Copia, exportación",
  version: "Linen %{version}",
  theme: {
    title: "Tema",
    colorSchemeLabel: "Claro u oscuro",
    colorScheme: { system: "Sistema", light: "Claro", dark: "Oscuro" },
    names: {
      rose: "Rosa",
      graphite: "Grafito",
      clay: "Arcilla",
      plum: "Ciruela",
      ocean: "Océano",
      sage: "Salvia",
    },
    lapsed: "El tema %{name} volverá cuando retomes tu membresía.",
  },
  language: { title: "Idioma", system: "El del teléfono" },
  feedback: {
    title: "Enviar comentarios",
    subject: "Comentarios sobre Linen",
    noMailApp:
      "No hay una app de correo configurada en este teléfono. Puedes escribir a esta dirección desde donde quieras:",
  },
};
