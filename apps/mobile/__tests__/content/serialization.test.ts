import { TableSerializer } from '../../scripts/content/output/TableSerializer';
import { parseTable } from '../../src/data/parseTable';

const CAT = { reading: 'ねこ', startsPhrase: true };
const COPULA = { reading: 'です', startsPhrase: false };
const LINES = [
  { jp: '𠮟る', tokens: [CAT, COPULA], activity: null },
  { tokens: [CAT], activity: { puzzle: { tiles: [[CAT], [COPULA]], acceptedOrders: [[0, 1]] } } },
];

function serializeTable(table: unknown) {
  const serializer = new TableSerializer();
  return {
    json: serializer.stringifyTables({ table }).table,
    tokenJson: serializer.listTokenJson(),
  };
}

test.each([{ table: LINES }, { table: null }])(
  'a table is parsed back to an equal value (%#)',
  ({ table }) => {
    const { json, tokenJson } = serializeTable(table);
    expect(parseTable(json, tokenJson)).toEqual(table);
  },
);

test('equal tokens are stored once', () => {
  expect(serializeTable(LINES).tokenJson).toHaveLength(2);
});

test('the serialised text is ASCII', () => {
  const { json, tokenJson } = serializeTable(LINES);
  expect(json + tokenJson.join('')).toMatch(/^[ -~]+$/);
});
