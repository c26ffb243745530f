import { expect, it } from 'vitest';
import * as z from 'zod';
import { readCsv } from '../../src/imports/readCsv';

const COLUMNS = [
  { name: 'email', aliases: [] },
  { name: 'display_name', aliases: ['name'] },
];
const rowSchema = z.object({
  email: z.string().includes('@', 'Enter an e-mail address'),
  display_name: z.string(),
});

function readText(text, encoding = 'utf8') {
  return readCsv(Buffer.from(text, encoding), COLUMNS, rowSchema);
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
])('reads a file with %s', (_title, text) => {
  expect(readText(text)).toMatchObject({
    rows: [{ email: 'j@x', display_name: 'Jörg' }],
    errors: [],
  });
});

it.each([
  ['"Okafor, Ada"', 'Okafor, Ada'],
  ['"Robert ""Bob"" Lee"', 'Robert "Bob" Lee'],
  ['Robert "Bob" Lee', 'Robert "Bob" Lee'],
])('reads the cell %s', (cell, expectedName) => {
  const { rows } = readText(`email,name\nj@x,${cell}`);

  expect(rows[0].display_name).toBe(expectedName);
});

it.each(['\n', '\r\n'])(
  'reports the line on which each bad row starts, with %j line endings',
  lineEnding => {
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

    const { errors } = readText(lines.join(lineEnding));

    expect(errors).toEqual([
      { lineNumber: 4, message: 'email "ada": Enter an e-mail address' },
      { lineNumber: 8, message: 'email "bo": Enter an e-mail address' },
    ]);
  },
);

it.each([
  'email,name\na@x,Okafor, Ada',
  'email,name,note\na@x,Okafor, Ada,\nb@x,Bo,',
])('reports a value that an unquoted delimiter splits in %j', text => {
  expect(readText(text).errors).toEqual([
    {
      lineNumber: 2,
      message: expect.stringContaining('more cells than the header'),
    },
  ]);
});

it.each([
  ['email,name,note\na@x,Ada,"new\nb@x,Bo,"old"', 'Line 2: a quotation mark'],
  ['email,name\na@x,"Ada\nb@x,Bo', 'Line 2: a quotation mark'],
  ['a@x,Ada', 'no header row. Expected: email,display_name'],
  [
    'Staff\nemail,surname',
    'Line 2: the header ["email","surname"] has no display_name column',
  ],
  ['email,name,E-Mail', 'Line 1: the header has more than one email column'],
])('refuses the file %j', (text, expectedMessage) => {
  expect(() => readText(text)).toThrow(expectedMessage);
});

it('refuses UTF-16', () => {
  expect(() => readText('\uFEFFemail,name', 'utf16le')).toThrow(
    'Save it as UTF-8',
  );
});
