/** A reporter for Node's runner, which writes a line with the file of each test that fails. */
export default async function* failedFiles(events) {
  for await (const { type, data } of events) {
    if (type === 'test:fail') yield `${data.file}\n`;
  }
}
