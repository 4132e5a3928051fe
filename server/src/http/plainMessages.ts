import type { z } from 'zod';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
};

const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

const oneOf = (values: readonly unknown[]): string =>
  `Use ${new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(values.map(String))}`;

/** The words for a refusal whose schema has none of its own. */
export const plainMessage: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'invalid_type':
      return issue.input === undefined ? 'This is missing' : `Use ${KINDS[issue.expected] ?? 'a set of named fields'}`;
    case 'invalid_value':
      return oneOf(issue.values);
    case 'too_big':
      return `Use ${issue.inclusive === false ? 'less than' : 'at most'} ${issue.maximum}${UNITS[issue.origin] ?? ''}`;
    case 'too_small':
      return UNITS[issue.origin] && issue.minimum === 1
        ? 'This cannot be empty'
        : `Use ${issue.inclusive === false ? 'more than' : 'at least'} ${issue.minimum}${UNITS[issue.origin] ?? ''}`;
    case 'unrecognized_keys':
      return `There is no field named ${issue.keys.slice(0, 5).join(', ')}`;
    case 'invalid_key':
      return issue.issues[0]?.message;
    default:
      return 'options' in issue && Array.isArray(issue.options)
        ? oneOf(issue.options)
        : 'This is not written in a form that is accepted';
  }
};
