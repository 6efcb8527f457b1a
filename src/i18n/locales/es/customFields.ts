import type { Messages } from "../../messages";

export const customFields: Messages["customFields"] = {
  add: "Añadir campo",
  newTitle: "Nuevo campo",
  editTitle: "Editar campo",
  emptyTitle: "Registra lo que te importa",
  emptyMessage: "Añade un texto, un número o un sí o no, y aparecerá en todos los registros.",
  membersOnly:
    "Los campos y valores nuevos son parte de la membresía. Aún puedes editar los valores que tienes, y renombrar o eliminar un campo.",
  seeMembership: "Ver membresía",
  suggestions: { bool: "Noche de cita", text: "Quién empezó", number: "Horas de sueño" },
  typeLabel: "Tipo",
  types: { text: "Texto", number: "Número", bool: "Sí o no" },
  typeHint: "El tipo no se puede cambiar después.",
  changeSign: "Más o menos: %{name}",
  delete: "Eliminar campo",
  deleteTitle: "¿Eliminar «%{name}»?",
  deleteUnused: "Ningún registro tiene un valor en este campo.",
  deleteUsed: {
    one: "%{count} registro perderá su valor en este campo. Esto no se puede deshacer.",
    other: "%{count} registros perderán su valor en este campo. Esto no se puede deshacer.",
  },
};
