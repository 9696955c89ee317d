const indented = (value, margin) => JSON.stringify(value, null, 2).replaceAll('\n', `\n${margin}`);

/** Writes `contentsFor` as one JSON object. */
export async function* asJson({ summary, lists }) {
  const members = Object.entries(summary).map(
    ([name, value]) => `\n  "${name}": ${indented(value, '  ')}`,
  );
  yield `{${members.join(',')}`;
  for (const { name, pages } of lists) {
    yield `,\n  "${name}": [`;
    let comma = '';
    for await (const items of pages) {
      yield comma + items.map((item) => `\n    ${indented(item, '    ')}`).join(',');
      comma = ',';
    }
    yield comma ? '\n  ]' : ']';
  }
  yield '\n}\n';
}
