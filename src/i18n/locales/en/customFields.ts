export const customFields = {
  add: "Add field",
  newTitle: "New field",
  editTitle: "Edit field",
  emptyTitle: "Record whatever matters to you",
  emptyMessage: "Add a text, a number or a yes or no, and it appears in every record.",
  membersOnly:
    "New fields and new values come with membership. You can still edit the values you have, and rename or delete a field.",
  seeMembership: "See membership",
  suggestions: { bool: "Date night", text: "Who initiated", number: "Hours of sleep" },
  typeLabel: "Type",
  types: { text: "Text", number: "Number", bool: "Yes or no" },
  typeHint: "The type can’t be changed later.",
  changeSign: "Plus or minus: %{name}",
  delete: "Delete field",
  deleteTitle: "Delete “%{name}”?",
  deleteUnused: "No record has a value in this field.",
  deleteUsed: {
    one: "%{count} record will lose its value in this field. This can’t be undone.",
    other: "%{count} records will lose their value in this field. This can’t be undone.",
  },
};
