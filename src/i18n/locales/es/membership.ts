import type { Messages } from "../../messages";

export const membership: Messages["membership"] = {
  title: "Membresía de Linen",
  banner: {
    none: "Todas las estadísticas, temas y más",
    active: "Activa. Gracias por tu apoyo",
    lapsed: "Terminó. Tus registros siguen aquí",
  },
  extras: {
    statistics: {
      title: "Todas las estadísticas",
      description: "Semanas, meses y años anteriores, y el total",
    },
    themes: { title: "Los seis temas", description: "En claro y oscuro" },
    health: {
      title: "Importar de Salud",
      description: "Frecuencia cardiaca y calorías de tu reloj",
    },
    customFields: { title: "Campos propios", description: "Registra lo que te importa" },
  },
  plansLabel: "Planes",
  plans: {
    yearly: {
      name: "Anual",
      renewal: "Se renueva cada año",
      buy: "Comprar anual · %{price}",
      terms:
        "Se renueva por %{price} al año hasta que canceles en la tienda, al menos un día antes de la renovación. Si termina, tus registros siguen siendo tuyos.",
    },
    monthly: {
      name: "Mensual",
      renewal: "Se renueva cada mes",
      buy: "Comprar mensual · %{price}",
      terms:
        "Se renueva por %{price} al mes hasta que canceles en la tienda, al menos un día antes de la renovación. Si termina, tus registros siguen siendo tuyos.",
    },
    lifetime: {
      name: "Pago único",
      renewal: "Un pago, sin renovación",
      buy: "Pagar una vez · %{price}",
      terms:
        "Pagas %{price} una vez y nada se renueva. La compra queda en tu cuenta de la tienda, también en un teléfono nuevo.",
    },
  },
  restore: "Restaurar compras",
  terms: "Condiciones",
  privacy: "Privacidad",
  offersUnavailable: {
    title: "No se pudieron cargar los precios",
    message: "Revisa tu conexión e inténtalo de nuevo. Tu diario funciona sin ella.",
  },
  lapsed: "Tu membresía terminó. Todos tus registros siguen aquí y puedes seguir añadiendo más.",
  status: {
    timedOut: "La tienda tarda demasiado en responder. Inténtalo de nuevo.",
    cancelled: "Compra cancelada. No se te cobró nada.",
    pending:
      "Tu compra está pendiente de aprobación o de pago. La membresía empezará en cuanto la tienda la confirme.",
    unreachable: "No se puede conectar con la tienda. Revisa tu conexión e inténtalo de nuevo.",
    failed: "La tienda no pudo completar la compra. No ha cambiado nada.",
    nothingToRestore: "Esta cuenta de la tienda no tiene una membresía activa que restaurar.",
    restoreFailed: "No se pudieron comprobar tus compras. No ha cambiado nada. Inténtalo de nuevo.",
  },
  active: {
    title: "Eres miembro",
    message: "Gracias por mantener Linen independiente y sin anuncios.",
    billing: "Se cobra a tu cuenta de la tienda",
    included: "Incluye",
    manage: "Gestionar suscripción",
    manageFailed: "No se pudo abrir la tienda. Encontrarás tus suscripciones en su app.",
    changePlan: "Cambiar de plan",
    subscriptionContinues:
      "El pago único no pone fin a una suscripción. Si tienes una, cancélala en la tienda.",
  },
};
