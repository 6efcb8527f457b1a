import type { Messages } from "../../messages";

export const startup: Messages["startup"] = {
  failedTitle: "No se pudo abrir Linen",
  failedMessage:
    "No se ha eliminado nada. Comprueba que el teléfono esté desbloqueado e inténtalo de nuevo.",
  diskFullMessage:
    "Este teléfono no tiene espacio. No se ha eliminado nada. Libera espacio e inténtalo de nuevo.",
  newerMessage:
    "Tus datos se guardaron con una versión más reciente de Linen. Actualiza la app para abrirlos.",
  unreadableTitle: "No se pueden leer tus datos",
  unreadableMessage:
    "El archivo está dañado o su clave de cifrado ya no está en este teléfono. Reinicia el teléfono e inténtalo de nuevo. Si eso no ayuda, puedes empezar de cero y restaurar una copia de seguridad.",
  erase: "Borrar y empezar de cero",
  eraseTitle: "¿Borrar todo?",
  eraseMessage:
    "Se eliminarán todos los datos de Linen de este teléfono. Esto no se puede deshacer.",
  eraseConfirm: "Borrar todo",
  crashTitle: "Algo salió mal",
  crashMessage: "Todo lo que guardaste sigue ahí.",
};
