import * as namespaces from '../../src/i18n/messages';

function listPlaceholders(messages, keyPath = '') {
  if (typeof messages === 'string') {
    // A singular may spell out its count.
    const names = messages.match(/{{(?!count}})\w+/g) ?? [];
    return [...new Set(names)].map(name => `${keyPath} ${name}`);
  }
  return Object.entries(messages).flatMap(([key, value]) =>
    listPlaceholders(value, `${keyPath}.${key}`),
  );
}

test.each(['es', 'fr'])('each %s message has the placeholders of the English one', locale => {
  const listAll = language =>
    Object.entries(namespaces)
      .flatMap(([name, messages]) => listPlaceholders(messages[language], name))
      .sort();
  expect(listAll(locale)).toEqual(listAll('en'));
});

test('a space beside punctuation is non-breaking', () => {
  const breakingSpaces = JSON.stringify(namespaces).match(/.{20}( [?!:;»%]|« )/g);
  expect(breakingSpaces).toBeNull();
});
