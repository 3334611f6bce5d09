import * as fc from 'fast-check';
import { z } from 'zod';

const HOSTILE_STRINGS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  "'; --",
  '%_\\',
  '<b>',
  '../..',
  '1e999',
  '-1',
  '__proto__',
  '😀'.repeat(300),
];

export const hostileValueArbitrary = fc.oneof(
  fc.constantFrom(
    ...HOSTILE_STRINGS,
    null,
    undefined,
    true,
    -1,
    0.5,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    [],
    {},
    [[]],
    [null],
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

function createStringArbitrary({ pattern, maxLength = 30 }, knownIds: string[]) {
  if (!pattern)
    return fc.oneof(
      fc.string({ minLength: 1, maxLength: Math.min(maxLength, 30), unit: 'grapheme' }),
      fc.constantFrom(...HOSTILE_STRINGS),
    );
  const expression = new RegExp(pattern);
  return expression.test(knownIds[0])
    ? fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...knownIds) }, fc.uuid())
    : fc.stringMatching(expression);
}

function createConformingArbitrary(schema, knownIds: string[]) {
  const createChild = (child) =>
    fc.oneof({ weight: 12, arbitrary: createConformingArbitrary(child, knownIds) }, hostileValueArbitrary);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map((alternative) => createConformingArbitrary(alternative, knownIds)));
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createChild(field),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(createChild(schema.items ?? {}), { maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, knownIds);
    case 'integer':
    case 'number':
      return fc.constantFrom(0, 1, 2, schema.minimum ?? -1, schema.maximum ?? 1e308);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return hostileValueArbitrary;
  }
}

/** Mostly valid input that names existing ids, so that it gets past validation, with boundary and malformed fields mixed in. */
export function createInputArbitrary(schema: z.ZodType, knownIds: string[]) {
  return createConformingArbitrary(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), knownIds);
}
