import type { Messages } from "../../messages";

export const lock: Messages["lock"] = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "Borrar el último dígito",
    progress: "Dígitos escritos: %{entered} de %{total}",
  },
  entry: {
    title: "Escribe el código",
    verificationTitle: "Confirma que eres tú",
    verificationHint: "Escribe tu código para continuar.",
    wrong: "Código incorrecto. Inténtalo de nuevo.",
    cooldown: "Demasiados intentos. Reintenta en %{time}",
    cooldownAnnouncement: {
      one: "Demasiados intentos. Inténtalo de nuevo en %{count} segundo.",
      other: "Demasiados intentos. Inténtalo de nuevo en %{count} segundos.",
    },
    delayed:
      "Puede que el teléfono no tenga espacio. No cierres Linen: la comprobación tarda 30 segundos.",
    failed: "No se pudo comprobar el código. Inténtalo de nuevo.",
    unreadableTitle: "No se puede comprobar el código",
    unreadableMessage:
      "El almacenamiento seguro de este teléfono no respondió. No se ha eliminado nada. Inténtalo de nuevo o reinicia el teléfono.",
    missingTitle: "No se puede desbloquear Linen",
    missingMessage:
      "El código ya no está en el almacenamiento seguro de este teléfono. Si reiniciarlo no ayuda, la única forma de volver a entrar es eliminar todos los datos. Después podrás restaurar una copia de seguridad.",
  },
  biometrics: {
    face: {
      name: "Reconocimiento facial",
      use: "Usar reconocimiento facial",
      offerTitle: "¿Desbloquear con una mirada?",
    },
    fingerprint: {
      name: "Huella digital",
      use: "Usar huella digital",
      offerTitle: "¿Desbloquear con un toque?",
    },
    unlockPrompt: "Desbloquear Linen",
    usePasscode: "Usar código",
    changed: "Las huellas o los rostros de este teléfono cambiaron, así que Linen dejó de usarlos.",
    notRecognized:
      "No se te reconoció, así que esta opción sigue desactivada. Puedes intentarlo de nuevo.",
  },
  forgot: {
    title: "¿Olvidaste el código?",
    message:
      "El código no se puede recuperar ni restablecer. La única forma de volver a entrar es eliminar todos los datos y empezar de nuevo. Si tienes una copia de seguridad, podrás restaurarla después.",
    biometricsHint:
      "Aún puedes desbloquear sin el código. Hazlo primero y crea una copia de seguridad en Ajustes.",
    ownerPrompt: "Confirma que este teléfono es tuyo",
    ownerFailed:
      "Para eliminar todos los datos, confirma primero que este teléfono es tuyo. No se eliminó nada.",
  },
  deletion: {
    action: "Eliminar todos los datos",
    firstTitle: "¿Eliminar todos los datos?",
    firstMessage:
      "Todos los registros, listas y ajustes de Linen se borrarán de este teléfono, junto con el código. Las copias que guardaste en otro lugar se conservan y la membresía no se cancela.",
    finalTitle: "Esto no se puede deshacer",
    finalMessage:
      "Linen no guarda tus datos en ningún otro lugar. Sin una copia de seguridad, no se puede recuperar nada.",
    acknowledgement: "Entiendo que es definitivo",
    confirm: "Eliminar todo",
  },
  setup: {
    skip: "Omitir",
    notNow: "Ahora no",
    chooseTitle: "Elige un código",
    changeTitle: "Nuevo código",
    chooseHint:
      "No se puede recuperar. Si lo olvidas, solo podrás volver a entrar eliminando todos los datos.",
    confirmTitle: "Escríbelo de nuevo",
    confirmHint: "Escribe el mismo código otra vez para comprobar que es correcto.",
    startOver: "Reiniciar",
    mismatch: "Los códigos no coinciden. Elige uno y escríbelo dos veces.",
    lengthLabel: "Longitud del código",
    length: { one: "%{count} dígito", other: "%{count} dígitos" },
    biometricsMessage:
      "Tu código está listo y siempre funciona. Cualquier persona con su huella o rostro guardado en este teléfono también podría desbloquear Linen.",
  },
  offer: {
    title: "Que sea solo tuyo",
    description: "Con un código, solo tú puedes abrir Linen.",
    action: "Crear código",
  },
  settings: {
    title: "Privacidad",
    appLock: "Bloqueo de la app",
    lockAfter: "Bloquear",
    changePasscode: "Cambiar código",
    passcodeChanged: "Tu código se ha cambiado.",
    delay: {
      "0s": "De inmediato",
      "30s": "Tras 30 segundos",
      "60s": "Tras 1 minuto",
      "300s": "Tras 5 minutos",
    },
  },
};
