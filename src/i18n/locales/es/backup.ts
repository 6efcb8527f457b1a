import type { Messages } from "../../messages";

export const backup: Messages["backup"] = {
  summary: {
    title: {
      one: "%{count} registro, solo en este teléfono",
      other: "%{count} registros, solo en este teléfono",
    },
    emptyTitle: "Aún no hay registros en este teléfono",
    message:
      "Tu diario está cifrado y no se incluye en las copias en la nube. Haz una copia de seguridad antes de cambiar de teléfono.",
    neverExported: "Aún sin exportar",
    exported: "Exportado el %{date}",
    recordsSince: {
      one: "%{count} registro desde entonces",
      other: "%{count} registros desde entonces",
    },
  },
  export: {
    backUp: "Crear copia con contraseña",
    plainSection: "Exportar sin contraseña",
    json: "Exportar como JSON",
    csv: "Exportar hoja de cálculo",
    csvValue: "CSV",
    preparing: "Preparando tu archivo",
    shared: "El archivo se envió a la app que elegiste. Comprueba que haya llegado.",
    failed:
      "No se pudo crear o compartir el archivo. Tu diario no ha cambiado. Inténtalo de nuevo.",
    tooLarge:
      "El archivo ocuparía más de %{maxMegabytes} MB, el máximo que Linen puede restaurar, así que no se creó. Aún puedes exportar como hoja de cálculo.",
  },
  password: {
    label: "Contraseña",
    repeatLabel: "Repite la contraseña",
    warning:
      "Esta contraseña no se puede recuperar. Sin ella, nadie puede abrir la copia, ni siquiera tú.",
    create: "Crear copia",
    tooShort: "Usa al menos %{min} caracteres.",
    reserved: "La contraseña no puede empezar con x' y terminar con '. Elige otra.",
    mismatch: "Las contraseñas no coinciden.",
    enterTitle: "Escribe la contraseña",
    enterMessage: "Usa la que elegiste para esta copia. No es tu código.",
    open: "Abrir copia",
    wrong:
      "Esa contraseña no abre este archivo. Si sabes que es la correcta, el archivo está dañado o no es una copia de Linen.",
  },
  reminder: {
    title: "¿Hacemos una copia?",
    description: {
      one: "Aún no se ha exportado %{count} registro de este teléfono.",
      other: "Aún no se han exportado %{count} registros de este teléfono.",
    },
    action: "Crear copia",
    dismiss: "Más tarde",
  },
  import: {
    title: "Importar",
    open: "Restaurar o importar archivo",
    heading: "Trae tu diario",
    message: "Verás qué contiene el archivo antes de añadir nada.",
    backupTitle: "Una copia de Linen",
    backupDescription: "Con la contraseña que elegiste para ella",
    jsonTitle: "Una exportación JSON",
    jsonDescription: "Registros, listas y campos propios",
    csvTitle: "Una hoja de cálculo",
    csvDescription: "De Linen o hecha a mano, guardada como CSV UTF-8",
    choose: "Elegir archivo",
    chooseAnother: "Elegir otro archivo",
    onlyAdds: "Lo que ya está en tu diario no cambia.",
    reading: "Leyendo el archivo",
    comparing: "Comparando con tu diario",
    writing: "Añadiendo a tu diario",
    doneTitle: { one: "%{count} registro añadido", other: "%{count} registros añadidos" },
    doneListsTitle: "Tus listas están al día",
    doneMessage: "No ha cambiado nada más en tu diario.",
  },
  fileErrors: {
    title: "No se puede importar este archivo",
    unchanged: "Tu diario no ha cambiado.",
    tooLarge: "Ocupa más de %{maxMegabytes} MB, el máximo que Linen puede leer.",
    empty: "No contiene registros.",
    notUtf8:
      "Su texto no está en UTF-8. Ábrelo en tu app de hojas de cálculo y guárdalo como CSV UTF-8.",
    foreign:
      "No es una exportación de Linen ni una copia completa. Si es una hoja de cálculo, guárdala como CSV UTF-8.",
    damaged: "Está dañado o incompleto. Prueba con otra copia del archivo.",
    newerVersion:
      "Viene de una versión más reciente de Linen. Actualiza la app e inténtalo de nuevo.",
    noTable:
      "No contiene una tabla con fechas. Si es una hoja de cálculo, añade una columna Fecha y guárdala como CSV UTF-8.",
    tooManyColumns: "Tiene más de %{maxColumns} columnas. Quita las que no necesites.",
    unclosedQuote:
      "Hay unas comillas fuera de lugar en la fila %{row}, o el archivo se corta ahí. Corrige esa fila y vuelve a guardarlo.",
    unreadable: "No se pudo abrir. Si está en la nube, descárgalo primero en este teléfono.",
  },
  preview: {
    title: { one: "%{count} registro por añadir", other: "%{count} registros por añadir" },
    emptyTitle: "No hay registros por añadir",
    needsDateTitle: "Elige la columna de la fecha",
    needsAnswerTitle: "Falta tu respuesta",
    openQuestions: {
      one: "%{count} pregunta antes de importar",
      other: "%{count} preguntas antes de importar",
    },
    ready: "Todo listo para importar",
    nothingNew: "Este archivo no tiene nada nuevo para tu diario",
    present: "Ya en tu diario",
    differing: {
      one: "%{count} es distinto en el archivo. Se conserva tu versión.",
      other: "%{count} son distintos en el archivo. Se conservan tus versiones.",
    },
    newEntries: "Nuevo en tus listas",
    customField: "Campo propio",
    unreadable: "Filas que no se pueden leer",
    unreadableHint:
      "Estas se omiten. Corrígelas y vuelve a importar el archivo: nada se añade dos veces.",
    firstRecord: "Primer registro",
    confirm: { one: "Importar %{count} registro", other: "Importar %{count} registros" },
    confirmLists: "Importar listas",
  },
  questions: {
    dateOrder: "¿Qué fecha es %{example}?",
    durationFormat: "¿Cuánto tiempo es %{example}?",
    time: "¿Qué hora quieres usar?",
    durationMin: "¿Qué duración quieres usar?",
    protection: "¿Qué protección quieres indicar?",
    missing: {
      one: "El archivo no lo indica en %{count} registro.",
      other: "El archivo no lo indica en %{count} registros.",
    },
  },
  columns: {
    title: "Columnas",
    usedCount: "%{used} de %{total}",
    ignoredNames: "No se importa: %{names}",
    untitled: "Columna %{number}",
    hint: "Elige una columna para cambiar cómo se importa.",
    choose: "Importar «%{name}» como",
    needsDate: "Linen necesita saber qué columna tiene la fecha.",
    chooseDate: "Elegir la columna",
    end: "Hora de fin",
    ignored: "No se importa",
  },
  rowErrors: {
    row: "Fila %{number}",
    record: "Registro %{number}",
    value: "%{field}: %{value}",
    date: "Escribe una fecha que exista, como 2025-03-24.",
    time: "Escribe una hora como 21:30 o 9:30 PM.",
    missingMeridiem:
      "No está claro si el inicio y el fin son AM o PM. Añade AM o PM a ambos, o escríbelos como 09:30 y 21:30.",
    rating: "Escribe una valoración de 1 a 5, sin decimales.",
    protection: "Escribe una de estas opciones: %{names}.",
    notesTooLong: "Las notas pueden tener hasta %{max} caracteres.",
    nameTooLong: "Un nombre puede tener hasta %{max} caracteres.",
    notBool: "Escribe sí o no.",
    extraCells: "Tiene más celdas que columnas. Pon entre comillas el texto que lleve comas.",
    incomplete: "El archivo termina a mitad de esta fila.",
    invalidValue: "Este valor falta o no es válido.",
    unknownReference:
      "Hace referencia a un elemento de lista o a un campo que no está en el archivo.",
    duplicateId: "Un registro anterior del archivo tiene el mismo identificador.",
  },
};
