import { listSyntaxErrorLines } from '../../scripts/native/syntax.mjs';

test.each([
  ['swift', 'struct Step {\n  let name: String\n}\n'],
  ['kotlin', 'class Step {\n  val name = "Wash"\n}\n'],
])('valid %s has no syntax errors', (language, source) => {
  expect(listSyntaxErrorLines(language, source)).toEqual([]);
});

test.each([
  ['swift', 'let count = 1\nlet = = 2\n'],
  ['kotlin', 'val count = 1\nval = = 2\n'],
])('an unexpected %s token is reported with its line', (language, source) => {
  expect(listSyntaxErrorLines(language, source)).toContain(2);
});

test.each([
  ['swift', 'let count = max(1, 2\n'],
  ['kotlin', 'val count = maxOf(1, 2\n'],
])('a missing %s parenthesis is reported', (language, source) => {
  expect(listSyntaxErrorLines(language, source)).not.toEqual([]);
});
