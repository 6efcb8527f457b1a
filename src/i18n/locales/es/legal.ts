import type { Messages } from "../../messages";

export const legal: Messages["legal"] = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "Aviso legal",
    adultsTitle: "Para adultos",
    adultsText: "Debes tener 18 años o más para usar Linen.",
    personalTitle: "Para registros personales",
    personalText: "Linen guarda tus propias notas. Sus cifras solo describen lo que anotas.",
    medicalTitle: "Sin consejo médico",
    medicalText:
      "Nada en Linen es un consejo, un diagnóstico ni un método de prevención. Consulta tus dudas de salud con un profesional.",
    careTitle: "Úsalo con cuidado",
    careText:
      "Pon primero la salud, la seguridad y el consentimiento mutuo, y respeta la privacidad de las personas sobre las que escribas.",
  },
  privacy: {
    title: "Privacidad",
    localTitle: "Todo se queda en este teléfono",
    localText:
      "Linen no tiene cuentas, servidores, publicidad ni análisis de uso. Lo que anotas se cifra en este teléfono y no se incluye en las copias en la nube. Nunca lo recibimos.",
    healthTitle: "Datos de salud",
    healthText:
      "Si lo permites, Linen lee la frecuencia cardiaca y la energía en actividad del intervalo que elijas, y solo cuando lo pides. Guarda el resumen con tu registro. Nunca escribe en tu app de salud ni comparte lo que lee.",
    purchasesTitle: "Compras",
    purchasesText:
      "Apple o Google gestionan el pago. Linen solo guarda qué membresía tienes y cuándo se comprobó por última vez.",
    sharingTitle: "Lo que decides enviar",
    sharingText:
      "Las exportaciones y las copias de seguridad van adonde tú las envíes. El correo de comentarios contiene lo que escribas, más la versión de la app y del sistema.",
    deletionTitle: "Eliminación",
    deletionText:
      "«Eliminar todos los datos» borra todo lo que Linen guarda en este teléfono, junto con su clave de cifrado. No afecta a los archivos que hayas exportado antes.",
  },
  terms: {
    title: "Condiciones",
    useTitle: "Uso de Linen",
    useText:
      "Linen se ofrece bajo licencia para uso personal de adultos y se proporciona tal cual. Tus derechos según la legislación de consumo no se ven afectados.",
    dataTitle: "Tus registros son tuyos",
    dataText:
      "Solo existen en este teléfono. Si pierdes el teléfono, el código o la contraseña de una copia, no podemos recuperarlos, así que guarda una copia de seguridad.",
    renewalTitle: "Renovación",
    renewalText:
      "Las membresías mensual y anual se cobran a tu cuenta de la tienda y se renuevan al precio indicado, salvo que canceles al menos 24 horas antes de que termine el periodo. El pago único nunca se renueva.",
    cancellationTitle: "Cancelación y reembolsos",
    cancellationText:
      "Cancela cuando quieras en tu cuenta de la tienda. Apple o Google gestionan los reembolsos. Cuando termina una membresía, conservas todos tus registros y puedes seguir añadiendo, editando y exportando.",
  },
};
