export function createForm(schema, validFields) {
  return {
    parseFields: (fields) => schema.parse({ ...validFields, ...fields }),
    getErrors: (fields) =>
      schema.safeParse({ ...validFields, ...fields }).error?.flatten().fieldErrors ?? {},
  };
}
