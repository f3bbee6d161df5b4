import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { spreadsheetOf, withoutInnerGuards } from './spreadsheet';

const written = (...cells) => text(spreadsheetOf(Readable.from([cells]), 2));

test('amounts are numbers, also below zero, and a text with a semicolon is quoted', async () => {
  expect(await written(-205, null, 'salt; pepper', '=1+1')).toBe(`-2.05,,"salt; pepper",'=1+1\r\n`);
});

test.each(['x;=1+1;y', 'x; @SUM(A1)', 'x\n=1+1', 'x\t+1', "x;'=1"])(
  '%j is no formula wherever a spreadsheet splits it, and reads back',
  async name => {
    const csv = await written('Sale', name, 100);
    expect(csv.split(/[,;\t\n]/).filter(cell => /^[" ]*[=+@-]/.test(cell))).toEqual([]);
    expect(parse(csv)[0].map(withoutInnerGuards)).toEqual(['Sale', name, '1.00']);
  }
);
