import * as z from "zod";

import { ENDPOINTS } from "../dev/samples/endpoints";

export const SAMPLE_ID = "11111111-1111-4111-8111-111111111111";

const FORMATTED_STRINGS = {
  uuid: SAMPLE_ID,
  date: "2027-01-08",
  "date-time": "2027-01-08T09:00:00Z",
};

let textCount = 0;

/** With `isEmpty`, every value is the smallest that `schema` allows: null, zero, false or no items. */
function buildValue(schema, isEmpty) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return buildValue(options.at(isEmpty ? -1 : 0), isEmpty);
  if ("const" in schema) return schema.const;
  if (schema.enum) return schema.enum.at(isEmpty ? -1 : 0);

  switch ([schema.type].flat().at(isEmpty ? -1 : 0)) {
    case "object": {
      const names = schema.propertyNames?.enum ?? Object.keys(schema.properties ?? {});
      const buildProperty = (name) =>
        name === "nextCursor"
          ? null
          : buildValue(schema.properties?.[name] ?? schema.additionalProperties, isEmpty);
      return Object.fromEntries(names.map((name) => [name, buildProperty(name)]));
    }
    case "array": {
      const itemSchemas =
        schema.prefixItems ?? Array(schema.minItems ?? (isEmpty ? 0 : 1)).fill(schema.items);
      return itemSchemas
        .map((itemSchema) => buildValue(itemSchema, isEmpty))
        .map((item) => (item?.id ? { ...item, id: crypto.randomUUID() } : item));
    }
    case "string":
      return FORMATTED_STRINGS[schema.format] ?? `Sample ${++textCount}`;
    case "integer":
    case "number":
      return Math.max(schema.minimum ?? 0, isEmpty ? 0 : 1);
    case "boolean":
      return !isEmpty;
    default:
      return null;
  }
}

export function findEndpoint(method, url) {
  return ENDPOINTS.find(
    (endpoint) =>
      endpoint.method === method &&
      new RegExp(`^${endpoint.path.replace(/:\w+/g, "[^/]+")}$`).test(url),
  );
}

/** A reply with the shape that the contract declares for `endpoint`. */
export function buildReply({ response }, { isEmpty = false } = {}) {
  return response && buildValue(z.toJSONSchema(response, { unrepresentable: "any" }), isEmpty);
}
