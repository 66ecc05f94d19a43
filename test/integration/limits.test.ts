import * as domain from '@footlight/domain';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { HOURLY_QUOTAS } from '../../server/src/core/quota';
import { ACTIONS, listFields } from '../support/actionFields';

function isBoundedPattern(pattern = '') {
  const operators = pattern.replace(/\\./g, 'x').replace(/\[[^\]]*\]/g, 'x');
  return /^\^.*\$$/.test(operators) && !/[*+]|,\}/.test(operators);
}

function hasMaximum(node) {
  switch (node.type) {
    case 'string':
      return (
        ['maxLength', 'enum', 'const'].some((keyword) => keyword in node) ||
        [node, ...(node.allOf ?? [])].some(({ pattern }) => isBoundedPattern(pattern))
      );
    case 'array':
      return 'maxItems' in node || !node.items;
    case 'object':
      return !node.additionalProperties;
    default:
      return ['number', 'integer', 'boolean', 'null'].includes(node.type);
  }
}

const listUnboundedFields = (schema) =>
  listFields(schema)
    .filter(({ node }) => !hasMaximum(node))
    .map(({ path }) => path);

describe('input sizes', () => {
  test.each(ACTIONS)('every string, array and record of $name has a maximum', ({ input }) => {
    expect(listUnboundedFields(input)).toEqual([]);
  });

  test.each([
    ['string', z.string().min(1).nullable(), 'field'],
    ['pattern', z.string().regex(/^[a-z]+$/), 'field'],
    ['array', z.array(z.boolean()), 'field'],
    ['array item', z.array(z.string()).max(3), 'field.0'],
    ['record', z.record(z.string().max(3), z.boolean()), 'field'],
    ['value of any type', z.unknown(), 'field'],
  ])('the check finds an unbounded %s', (_description, field, expectedPath) => {
    expect(listUnboundedFields(z.object({ field }))).toEqual([expectedPath]);
  });
});

describe('docs/limits.md', () => {
  /** From a section's table, each name in backticks with the number in its row's second cell. */
  function readTable(heading) {
    const section = readFileSync('docs/limits.md', 'utf8')
      .split(/^## /m)
      .find((text) => text.startsWith(heading));
    const entries = [...section.matchAll(/^\|[^|]+\| *([\d,]+) ?(KiB|MiB)?.*$/gm)].flatMap(
      ([row, digits, unit]) => {
        const value =
          Number(digits.replaceAll(',', '')) * ({ KiB: 2 ** 10, MiB: 2 ** 20 }[unit] ?? 1);
        return [...row.matchAll(/`([\w.]+)`/g)].map(([, name]) => [name, value]);
      },
    );
    return Object.fromEntries(entries);
  }

  test("states every action's calls a minute", () => {
    const { DEFAULT_CALLS_PER_MINUTE } = domain;
    const exceptions = ACTIONS.filter(
      ({ callsPerMinute }) => callsPerMinute !== DEFAULT_CALLS_PER_MINUTE,
    ).map(({ name, callsPerMinute }) => [name, callsPerMinute]);
    expect(readTable('Calls a minute')).toEqual({
      DEFAULT_CALLS_PER_MINUTE,
      ...Object.fromEntries(exceptions),
    });
  });

  test('states every hourly quota', () => {
    expect(readTable('Calls an hour')).toEqual(Object.fromEntries(HOURLY_QUOTAS));
  });

  test.each(Object.entries(readTable('Sizes')))('%s is %i', (constantPath, statedValue) => {
    expect(constantPath.split('.').reduce((value, name) => value[name], domain)).toBe(statedValue);
  });
});
