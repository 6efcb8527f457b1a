import type { Messages } from "../../messages";

export const health: Messages["health"] = {
  title: "Saúde",
  import: "Importar do Saúde",
  openSettings: "Abrir ajustes",
  settingsFailed: "Não foi possível abrir os ajustes. Eles ficam no app de saúde do seu celular.",
  result: {
    imported: "Frequência cardíaca e calorias importadas.",
    noHeartRate: "Calorias importadas. O Saúde não tem a frequência cardíaca desse horário.",
    noCalories: "Frequência cardíaca importada. O Saúde não tem as calorias desse horário.",
    noData: "Sem dados de saúde para esse horário",
    denied: "Permita o acesso ao Saúde nos ajustes do sistema",
    unavailable: "O Saúde não está disponível neste celular. Você ainda pode digitar os valores.",
    failed: "Não foi possível ler os dados do Saúde. Tente de novo.",
    noDuration: "Informe primeiro a duração, para o Linen saber qual intervalo ler.",
  },
  outOfRange: {
    calories:
      "O Saúde informou %{value} kcal. Um registro aceita de %{min} a %{max}, então esse valor ficou de fora.",
    hrAvg:
      "O Saúde informou uma média de %{value} bpm. Um registro aceita de %{min} a %{max}, então esse valor ficou de fora.",
    hrMax:
      "O Saúde informou uma máxima de %{value} bpm. Um registro aceita de %{min} a %{max}, então esse valor ficou de fora.",
  },
  permission: {
    notRequested: {
      value: "Não configurado",
      title: "Preencha registros com seu relógio",
      message:
        "Membros podem importar frequência cardíaca e calorias. Digitar os valores é sempre grátis.",
    },
    granted: {
      value: "Permitido",
      title: "O acesso ao Saúde está permitido",
      message:
        "Use “Importar do Saúde” em um registro para preencher a frequência cardíaca e as calorias.",
    },
    unknown: {
      value: "Definido no Saúde",
      title: "O acesso é definido no app Saúde",
      message:
        "Este celular não informa aos apps o que você permitiu. Para conferir, abra o Saúde, toque na sua foto e depois em Apps e Linen.",
    },
    denied: {
      value: "Não permitido",
      title: "O acesso ao Saúde está desativado",
      message:
        "Permita o acesso ao Saúde nos ajustes do sistema para importar frequência cardíaca e calorias.",
    },
    unavailable: {
      value: "Indisponível",
      title: "O Saúde não está disponível",
      message:
        "Este celular não tem um app de saúde que o Linen consiga ler, ou o app precisa ser atualizado. Você ainda pode digitar os valores.",
    },
  },
  allow: "Permitir acesso ao Saúde",
  requestFailed: "O Saúde não respondeu. Tente de novo.",
  androidStoreName: "Health Connect",
  androidStoreDescription: "É de onde o Linen lê os dados de saúde neste celular",
  factsTitle: "Como funciona",
  facts: {
    scope: { title: "Duas medições", description: "Só frequência cardíaca e energia ativa" },
    timing: { title: "Só quando você pede", description: "E só para o horário daquele registro" },
    readOnly: { title: "Somente leitura", description: "O Linen nunca grava no Saúde" },
  },
};
