import { TableSerializer } from '../../scripts/content/output/TableSerializer';
import { parseTable } from '../../src/data/parseTable';

const CAT = { segments: [{ text: '猫', reading: 'ねこ' }], reading: 'ねこ', startsPhrase: true };
const COPULA = {
  segments: [{ text: 'です', reading: null }],
  reading: 'です',
  startsPhrase: false,
};
const SENTENCE = {
  jp: '猫です',
  furigana: 'ねこです',
  tokens: [CAT, COPULA],
  itemIds: ['word:猫'],
  isSpaced: true,
};
const LINES = [
  { ...SENTENCE, narration: '𠮟る', activity: null },
  { ...SENTENCE, activity: { puzzle: { tiles: [[CAT], [COPULA]], acceptedOrders: [[0, 1]] } } },
];

function serializeTable(table: unknown) {
  const serializer = new TableSerializer();
  return {
    json: serializer.stringifyTables({ table }).table,
    poolJson: serializer.listPoolJson(),
  };
}

test.each([{ table: LINES }, { table: null }])(
  'a table is parsed back to an equal value (%#)',
  ({ table }) => {
    const { json, poolJson } = serializeTable(table);
    expect(parseTable(json, poolJson)).toEqual(table);
  },
);

test('equal tokens and item ids are stored once', () => {
  expect(serializeTable(LINES).poolJson).toHaveLength(3);
});

test('the serialised text is ASCII', () => {
  const { json, poolJson } = serializeTable(LINES);
  expect(json + poolJson.join('')).toMatch(/^[ -~]+$/);
});
