import type { Messages } from "../../messages";

export const customFields: Messages["customFields"] = {
  add: "Adicionar campo",
  newTitle: "Novo campo",
  editTitle: "Editar campo",
  emptyTitle: "Registre o que importa para você",
  emptyMessage:
    "Adicione um campo de texto, número ou sim ou não, e ele aparece em todos os registros.",
  membersOnly:
    "Novos campos e novos valores são para membros. Você ainda pode editar os valores que já tem e renomear ou excluir um campo.",
  seeMembership: "Ver planos",
  suggestions: { bool: "Noite romântica", text: "Quem começou", number: "Horas de sono" },
  typeLabel: "Tipo",
  types: { text: "Texto", number: "Número", bool: "Sim ou não" },
  typeHint: "O tipo não pode ser alterado depois.",
  changeSign: "Mais ou menos: %{name}",
  delete: "Excluir campo",
  deleteTitle: "Excluir “%{name}”?",
  deleteUnused: "Nenhum registro tem valor neste campo.",
  deleteUsed: {
    one: "%{count} registro perderá o valor deste campo. Isso não pode ser desfeito.",
    other: "%{count} registros perderão o valor deste campo. Isso não pode ser desfeito.",
  },
};
