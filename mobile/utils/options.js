/** Choices for a field, from one of the domain's tables of labels. */
export const labelOptions = (labels, hints = {}) =>
  Object.entries(labels).map(([value, label]) => ({ value, label, hint: hints[value] }));

export const recordOptions = (records = []) =>
  records.map((record) => ({ value: record.id, label: record.label ?? record.name ?? record.display_name }));

export const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Where there is only one to choose from, it is chosen already. */
export const onlyIdOf = (records) => (records.length === 1 ? records[0].id : null);
