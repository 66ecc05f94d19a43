import { api } from '@footlight/domain';
import { z } from 'zod';

export const ACTIONS = Object.entries(api).flatMap(([feature, actions]) =>
  Object.entries(actions).map(([name, action]) => ({ ...action, name: `${feature}.${name}` })),
);

function flattenJsonSchema(node, path) {
  const variants = node.anyOf ?? node.oneOf;
  if (variants) return variants.flatMap((variant) => flattenJsonSchema(variant, path));
  const items = node.prefixItems ?? (node.items ? [node.items] : []);
  const children = Object.entries(node.properties ?? items);
  return [
    { path: path.join('.'), node },
    ...children.flatMap(([name, child]) => flattenJsonSchema(child, [...path, name])),
  ];
}

/** Every value that a zod schema accepts, as a JSON Schema node with its path: `ticketIds.0`. */
export function listFields(schema) {
  return flattenJsonSchema(z.toJSONSchema(schema, { io: 'input' }), []);
}
