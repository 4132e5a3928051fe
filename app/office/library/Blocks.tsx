import type { BodyBlock } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { Field } from '../parts/fields';

const TEXTS = { paragraph: 'Paragraph', heading: 'Heading', tip: 'Tip' };
const LISTS = { list: 'List', ingredients: 'Ingredients', steps: 'Steps' };

/** The blocks as the form holds them now, in order. Empty ones are left out. */
export const blocksIn = (form: FormData): BodyBlock[] => {
  const texts = form.getAll('blockText').map((text) => String(text).trim());
  return form.getAll('blockType').flatMap((type, index) => {
    const text = texts[index] ?? '';
    const items = text.split(/\s*\n\s*/);
    return text ? [(String(type) in LISTS ? { type, items } : { type, text }) as BodyBlock] : [];
  });
};

interface Row {
  key: string;
  type: string;
  text: string;
}

const rowOf = (block: BodyBlock = { type: 'paragraph', text: '' }): Row => ({
  key: crypto.randomUUID(),
  type: block.type,
  text: 'text' in block ? block.text : block.items.join('\n'),
});

export const Blocks = ({ blocks }: { blocks?: BodyBlock[] }): ReactElement => {
  const [rows, setRows] = useState(() => blocks?.map(rowOf) ?? [rowOf()]);
  const without = (row: Row): Row[] => rows.filter((each) => each !== row);
  const moveUp = (row: Row, index: number): void =>
    setRows([...rows.slice(0, index - 1), row, ...without(row).slice(index - 1)]);
  const setType = (row: Row, type: string): void =>
    setRows(rows.map((each) => (each === row ? { ...row, type } : each)));
  return (
    <>
      {rows.map((row, index) => (
        <fieldset key={row.key} className="stack">
          <legend>Part {index + 1}</legend>
          <div className="fields">
            <Field
              name="blockType"
              label="Shown as"
              options={{ ...TEXTS, ...LISTS }}
              value={row.type}
              onText={(type) => setType(row, type)}
            />
            {index > 0 && (
              <button type="button" className="quiet" onClick={() => moveUp(row, index)}>
                Move up
              </button>
            )}
            <button type="button" className="quiet" onClick={() => setRows(without(row))}>
              Remove
            </button>
          </div>
          <Field
            name="blockText"
            label={row.type in LISTS ? 'Text, one on each line' : 'Text'}
            lines={row.type === 'heading' ? 1 : 4}
            defaultValue={row.text}
          />
        </fieldset>
      ))}
      <div>
        <button type="button" onClick={() => setRows([...rows, rowOf()])}>
          Add a part
        </button>
      </div>
    </>
  );
};
