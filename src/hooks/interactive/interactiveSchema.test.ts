import { interactiveSchema } from './interactiveSchema';

function listErrors(kind: string, titles: string[], body = 'Which?') {
  const options = titles.map((title) => ({ title, description: '' }));
  const values = { kind, body, options, listLabel: 'Choose', scheduledFor: null };
  return interactiveSchema.safeParse(values).error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ['buttons', ['a', 'b', 'c'.repeat(20)], []],
  ['buttons', [...'abcd'], ['Up to 3 buttons']],
  ['buttons', ['a'.repeat(21)], ['Use up to 20 characters.']],
  ['buttons', ['Yes', ' Yes '], ['Each title must be different.']],
  ['buttons', [' '], ['Enter a title.']],
  ['list', [...'abcdefghi', 'j'.repeat(24)], []],
  ['list', [...'abcdefghijk'], ['Up to 10 rows']],
])('validates %s with the titles %j', (kind, titles, expectedErrors) => {
  expect(listErrors(kind, titles)).toEqual(expectedErrors);
});

test.each([
  [0, ['Enter a message.']],
  [1024, []],
  [1025, ['Use up to 1024 characters.']],
])('validates a body of %i characters', (length, expectedErrors) => {
  expect(listErrors('buttons', ['Yes'], 'a'.repeat(length))).toEqual(expectedErrors);
});
