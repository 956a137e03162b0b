/**
 * A JSON schema in only the keywords that servers agree on. Some reject a limit on a list, a text
 * or a number, so limits are left to the prompt and to our own check.
 */
export function portableSchema({ type, properties, items, anyOf, oneOf, ...rest }) {
  const fields = Object.entries(properties ?? {});
  return {
    type,
    enum: 'const' in rest ? [rest.const] : rest.enum,
    anyOf: (anyOf ?? oneOf)?.map(portableSchema),
    items: items && portableSchema(items),
    ...(properties && {
      properties: Object.fromEntries(fields.map(([name, field]) => [name, portableSchema(field)])),
      required: Object.keys(properties),
      additionalProperties: false,
    }),
  };
}
