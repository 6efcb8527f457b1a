import type { Messages } from "../../messages";

export const health: Messages["health"] = {
  title: "Salud",
  import: "Importar de Salud",
  openSettings: "Abrir ajustes",
  settingsFailed:
    "No se pudieron abrir los ajustes. Los encontrarás en la app de salud de tu teléfono.",
  result: {
    imported: "Frecuencia cardiaca y calorías importadas.",
    noHeartRate: "Calorías importadas. Salud no tiene la frecuencia cardiaca de ese momento.",
    noCalories: "Frecuencia cardiaca importada. Salud no tiene las calorías de ese momento.",
    noData: "No hay datos de salud de ese momento",
    denied: "Permite el acceso a Salud en los ajustes del sistema",
    unavailable: "Salud no está disponible en este teléfono. Puedes escribir los valores a mano.",
    failed: "No se pudieron leer los datos de Salud. Inténtalo de nuevo.",
    noDuration: "Indica primero la duración para que Linen sepa qué intervalo leer.",
  },
  outOfRange: {
    calories:
      "Salud indicó %{value} kcal. Un registro admite de %{min} a %{max}, así que se omitió ese dato.",
    hrAvg:
      "Salud indicó una media de %{value} lpm. Un registro admite de %{min} a %{max}, así que se omitió ese dato.",
    hrMax:
      "Salud indicó una máxima de %{value} lpm. Un registro admite de %{min} a %{max}, así que se omitió ese dato.",
  },
  permission: {
    notRequested: {
      value: "Sin configurar",
      title: "Completa registros con tu reloj",
      message:
        "Los miembros pueden importar la frecuencia cardiaca y las calorías. Escribirlas siempre es gratis.",
    },
    granted: {
      value: "Permitido",
      title: "El acceso a Salud está permitido",
      message:
        "Usa «Importar de Salud» en un registro para completar la frecuencia cardiaca y las calorías.",
    },
    unknown: {
      value: "Según Salud",
      title: "El acceso se ajusta en la app Salud",
      message:
        "Este teléfono no les dice a las apps qué permitiste. Para comprobarlo, abre Salud, toca tu foto y luego Apps y Linen.",
    },
    denied: {
      value: "No permitido",
      title: "El acceso a Salud está desactivado",
      message:
        "Permite el acceso a Salud en los ajustes del sistema para importar la frecuencia cardiaca y las calorías.",
    },
    unavailable: {
      value: "No disponible",
      title: "Salud no está disponible",
      message:
        "Este teléfono no tiene una app de salud que Linen pueda leer, o hay que actualizarla. Puedes escribir los valores a mano.",
    },
  },
  allow: "Permitir acceso a Salud",
  requestFailed: "Salud no respondió. Inténtalo de nuevo.",
  androidStoreName: "Health Connect",
  androidStoreDescription: "De ahí lee Linen los datos de salud en este teléfono",
  factsTitle: "Cómo funciona",
  facts: {
    scope: {
      title: "Dos mediciones",
      description: "Solo frecuencia cardiaca y energía en actividad",
    },
    timing: { title: "Solo cuando lo pides", description: "Y solo del intervalo de ese registro" },
    readOnly: { title: "Solo lectura", description: "Linen nunca escribe en Salud" },
  },
};
