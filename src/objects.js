export const pickFields = (object, fields) => Object.fromEntries(fields.map((field) => [field, object[field]]))
