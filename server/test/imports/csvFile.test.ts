import { expect, it } from 'vitest';
import * as z from 'zod';
import { openCsvFile, readRows } from '../../src/imports/csv/csvFile';
import { decodeText } from '../../src/imports/csv/records';

const LAYOUT = {
  columns: {
    email: { label: 'E-mail', aliases: [] },
    display_name: { label: 'Name', aliases: ['name'] },
  },
  requiredColumns: [{ names: ['email'] }, { names: ['display_name'] }],
};
const rowSchema = z.object({
  email: z.string().includes('@', 'Enter an e-mail address'),
  display_name: z.string(),
});

async function readContent(content) {
  const file = await openCsvFile(decodeText(Buffer.from(content)), LAYOUT);
  const rows = [];
  for await (const row of readRows(file, rowSchema)) {
    rows.push(row);
  }
  return rows;
}

it.each([
  ['commas', 'email,display_name\nj@x,Jörg\n'],
  ['semicolons', 'email;display_name\nj@x;Jörg'],
  ['tabs and empty cells', '\temail\tnote\tdisplay_name\n\tj@x\t\tJörg'],
  ['vertical bars', 'email|display_name\nj@x|Jörg'],
  ['a sep= line', 'sep=:\r\nemail:display_name\r\nj@x:Jörg'],
  ['a byte order mark', '\uFEFF"email";"display_name"\n"j@x";"Jörg"'],
  ['CR line endings', 'email,display_name\rj@x,Jörg\r'],
  ['other header spelling', 'E-Mail,DISPLAY NAME\nj@x,Jörg'],
  ['a wrapped heading', 'email,"Display\nname"\nj@x,Jörg'],
  ['another column order', 'name,email\nJörg,j@x'],
  ['extra columns', 'id,email,name,display_name\n7,j@x,"a, b",Jörg'],
  ['title rows', 'Staff, "all" sites\nName;\nemail;name\nj@x;Jörg'],
  ['blank rows', '\n,\nemail,display_name\n \nj@x,Jörg\n,\n\n'],
  ['padded cells', 'email , display_name\n j@x , "Jörg\u00A0" '],
  ['trailing delimiters', 'email,display_name\nj@x,Jörg,'],
  ['a repeated header', 'email,name\nj@x,Jörg\nemail,name'],
  ['a rule below the header', 'email,name\n-----,----\nj@x,Jörg'],
  ['a total row', 'email,name\nj@x,Jörg\nTotal:,1'],
  ['UTF-16', Buffer.from('\uFEFFemail\tname\r\nj@x\tJörg', 'utf16le')],
  [
    'big-endian UTF-16',
    Buffer.from('\uFEFFemail,name\nj@x,Jörg', 'utf16le').swap16(),
  ],
])('reads a file with %s', async (_title, content) => {
  expect(await readContent(content)).toMatchObject([
    { fields: { email: 'j@x', display_name: 'Jörg' } },
  ]);
});

it.each([
  ['"Okafor, Ada"', 'Okafor, Ada'],
  ['"Robert ""Bob"" Lee"', 'Robert "Bob" Lee'],
  ['Robert "Bob" Lee', 'Robert "Bob" Lee'],
  ["'=1+1", '=1+1'],
  ["'t Hart", "'t Hart"],
])('reads the cell %s', async (cell, expectedName) => {
  const rows = await readContent(`email,name\nj@x,${cell}`);

  expect(rows[0].fields.display_name).toBe(expectedName);
});

it.each(['\n', '\r\n'])(
  'reports the line on which each bad row starts, with %j line endings',
  async lineEnding => {
    const lines = [
      'Staff',
      '',
      'email,name',
      'ada,"Ada',
      'Okafor"',
      '',
      'j@x,Jörg',
      'bo,Bo',
    ];

    const rows = await readContent(lines.join(lineEnding));

    expect(rows).toMatchObject([
      { lineNumber: 4, errors: ['email "ada": Enter an e-mail address'] },
      { lineNumber: 7 },
      { lineNumber: 8, errors: ['email "bo": Enter an e-mail address'] },
    ]);
  },
);

it.each([
  'email,name\na@x,Okafor, Ada',
  'email,name,note\na@x,Okafor, Ada,\nb@x,Bo,',
])('reports a value that an unquoted delimiter splits in %j', async text => {
  const [row] = await readContent(text);

  expect(row.errors).toEqual([
    expect.stringContaining('more cells than the header'),
  ]);
});

it.each([
  ['email,name,note\na@x,Ada,"new\nb@x,Bo,"old"', 'Line 2: a quotation mark'],
  ['email,name\na@x,"Ada\nb@x,Bo', 'Line 2: a quotation mark'],
  [
    'a@x,Ada',
    'no header row with a known column. Expected: email,display_name',
  ],
  [
    'Staff\nemail,surname',
    'Line 2: the header ["email","surname"] has no display_name column',
  ],
  ['', 'The file is empty'],
  ['email,name,E-Mail', 'Line 1: the header has more than one email column'],
])('refuses the file %j', async (text, expectedMessage) => {
  await expect(readContent(text)).rejects.toThrow(expectedMessage);
});

it('refuses Windows-1252', async () => {
  const bytes = Buffer.from('email,name\nj@x,Jörg', 'latin1');

  await expect(readContent(bytes)).rejects.toThrow('Save it as UTF-8');
});

it.each(['Page 1 of 2', 'Source: Finance,'])(
  'does not take the note %j for a record',
  async note => {
    const [row] = await readContent(`email,name\n${note}`);

    expect(row.errors).toEqual([
      expect.stringContaining('Delete it if it is a note'),
    ]);
  },
);
