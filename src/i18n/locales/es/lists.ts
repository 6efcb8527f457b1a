import type { Messages } from "../../messages";

export const lists: Messages["lists"] = {
  editItem: {
    partner: "Editar pareja",
    place: "Editar lugar",
    clothing: "Editar ropa",
    prop: "Editar accesorio",
    pose: "Editar postura",
  },
  emptyTitle: {
    partner: "Aún no hay parejas",
    place: "Aún no hay lugares",
    clothing: "Aún no hay ropa",
    prop: "Aún no hay accesorios",
    pose: "Aún no hay posturas",
  },
  emptyMessage: "Lo que añadas aquí estará a un toque cuando escribas un registro.",
  archivedSection: "Archivados",
  addFirst: "Empezar la lista",
  color: "Color",
  colorNames: {
    rose: "Frambuesa",
    orange: "Naranja",
    gold: "Dorado",
    green: "Verde",
    teal: "Turquesa",
    blue: "Azul",
    violet: "Violeta",
    pink: "Rosa",
  },
  emoji: "Emoji",
  otherEmoji: "Otro emoji",
  emojiField: "Cualquier emoji de tu teclado",
  invalidEmoji: "Escribe un solo emoji o déjalo vacío.",
  renameHint: {
    one: "El nuevo nombre también aparecerá en %{count} registro que lo usa.",
    other: "El nuevo nombre también aparecerá en los %{count} registros que lo usan.",
  },
  archive: "Archivar",
  unarchiveNamed: "Desarchivar %{name}",
  rename: "Renombrar",
  deleteTitle: "¿Eliminar «%{name}»?",
  deleteMessage: "No aparece en ningún registro. Esto no se puede deshacer.",
  inUseTitle: {
    one: "«%{name}» aparece en %{count} registro",
    other: "«%{name}» aparece en %{count} registros",
  },
  inUseMessage:
    "Este elemento no se puede eliminar mientras aparezca en algún registro. Archívalo para conservarlo en los anteriores y ocultarlo al escribir otros nuevos.",
  inUseArchivedMessage:
    "Este elemento no se puede eliminar mientras aparezca en algún registro. Está archivado, así que no se ofrece en los registros nuevos.",
  renameInstead: "¿Quieres que el nombre desaparezca? Al renombrar, cambia en todos los registros.",
};
