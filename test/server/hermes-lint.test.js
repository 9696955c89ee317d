import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint, Linter } from 'eslint';
import { runsOnHermes } from '../../scripts/lint/runs-on-hermes.js';

const RULE = 'chaabi/runs-on-hermes';

const faultsIn = (code) =>
  new Linter()
    .verify(code, {
      plugins: { chaabi: { rules: { 'runs-on-hermes': runsOnHermes } } },
      rules: { [RULE]: 'error' },
    })
    .map(({ ruleId }) => ruleId);

test('lint refuses what Hermes lacks', () => {
  for (const code of [
    'rents.toSorted()',
    'rents?.toSorted(byDate)',
    'Object.groupBy(rents, monthOf)',
    'Map.groupBy(rents, monthOf)',
    'Array.fromAsync(pages)',
    'RegExp.escape(typed)',
    'Iterator.from(rents)',
    'months.values().map(total)',
    'text.matchAll(WORD).toArray()',
    '/[\\p{L}--[a-z]]/v',
    'new RegExp(words, "giv")',
    'new Date("5 Jan 2027")',
    'Date.parse("2027/01/05")',
    'new Date(`${day} ${month} ${year}`)',
    'new Date(`${date} 10:00`)',
  ]) {
    assert.deepEqual(faultsIn(code), [RULE], code);
  }
});

test('lint allows their counterparts that Hermes has', () => {
  for (const code of [
    '[...rents].sort()',
    'rents.toReversed()',
    'Object.values(months).map(total)',
    '[...months.values()].map(total)',
    'query.groupBy(month)',
    'new RegExp("v", "giu")',
    'new Date()',
    'new Date(0)',
    'new Date(visit.startsAt)',
    'new Date("2027-01-05")',
    'new Date(`${date}T${time}:00+05:30`)',
  ]) {
    assert.deepEqual(faultsIn(code), [], code);
  }
});

test('the rule covers the app and the domain, and leaves the server alone', async () => {
  const eslint = new ESLint();
  const isCovered = async (file) => RULE in (await eslint.calculateConfigForFile(file)).rules;
  assert.equal(await isCovered('app/App.js'), true);
  assert.equal(await isCovered('app/src/components/kit/Sheet.js'), true);
  assert.equal(await isCovered('domain/basics/time.js'), true);
  assert.equal(await isCovered('server/cli.js'), false);
});
