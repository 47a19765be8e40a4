import { parseLink } from '../../src/domain/links';

const ROUTINE_ID = '3f2b8c1e-7a4d-4e9b-8c5f-0d1e2a3b4c5d';

test.each([
  `tidestep://run/${ROUTINE_ID}`,
  `tidestep:///run/${ROUTINE_ID}`,
  `tidestep://run/${ROUTINE_ID}/`,
  `tidestep://run/${ROUTINE_ID}?source=shortcut#top`,
  ` Tidestep://run/${ROUTINE_ID.toUpperCase()} `,
  `exp://localhost:8081/--/run/${ROUTINE_ID}`,
])('"%s" is a run link', (url) => {
  expect(parseLink(url)).toEqual({ type: 'run', routineId: ROUTINE_ID });
});

test.each([
  ['tidestep://player', 'player'],
  ['tidestep://run', 'malformed'],
  ['tidestep://run/', 'malformed'],
  [`tidestep://run/${ROUTINE_ID}/extra`, 'malformed'],
  ['tidestep://%E0%A4%A', 'malformed'],
  ['tidestep://', 'launch'],
  ['exp://localhost:8081', 'launch'],
  ['tidestep://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081', 'launch'],
])('"%s" has the type %s', (url, type) => {
  expect(parseLink(url)).toEqual({ type });
});
