import { dateOf } from '@protocol/core/calendar';
import type { ContentItem } from '@protocol/core/records';
import { useState, type ReactElement } from 'react';
import { upload, type Transfer } from '../api';
import { publishedOn, todayIn } from '../dates';
import { Field, fileOf, textOf } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { useRecordSaver } from '../parts/useRecordSaver';
import { Blocks, blocksIn } from './Blocks';

export const CATEGORIES = { guide: 'Guide', recipe: 'Recipe', resource: 'Resource', townhall: 'Town hall' };

export default function ItemForm({ item }: { item?: ContentItem }): ReactElement {
  const { saveRecord } = useRecordSaver('/content', item);
  const [category, setCategory] = useState<string>(item?.category ?? 'guide');
  const minutes = item?.durationSec ? String(Math.ceil(item.durationSec / 60)) : '';

  const save = async (form: FormData, transfer: Transfer): Promise<string> => {
    const [title, video, sound] = [textOf(form, 'title'), fileOf(form, 'mediaUrl'), fileOf(form, 'audioUrl')];
    const length = textOf(form, 'durationSec');
    const recordings = category === 'townhall' && {
      mediaUrl: video ? await upload(video, transfer) : item?.mediaUrl,
      audioUrl: sound ? await upload(sound, transfer) : item?.audioUrl,
      durationSec: length === minutes ? item?.durationSec : Number(length) * 60 || undefined,
    };
    await saveRecord({
      category,
      title,
      summary: textOf(form, 'summary'),
      publishedAt: publishedOn(textOf(form, 'publishedAt'), null, item?.publishedAt),
      tags: textOf(form, 'tags')
        .split(/\s*,\s*/)
        .filter(Boolean),
      bodyBlocks: blocksIn(form),
      ...recordings,
    });
    return `Saved ${title}`;
  };

  return (
    <FormDialog title={item ? 'Edit item' : 'Write an item'} action="Publish" onSubmit={save}>
      <Field name="title" label="Title" required defaultValue={item?.title} />
      <Field name="summary" label="Summary" lines={2} defaultValue={item?.summary} />
      <div className="fields">
        <Field name="category" label="Kind" options={CATEGORIES} value={category} onText={setCategory} />
        <Field
          name="publishedAt"
          label="Date"
          type="date"
          required
          defaultValue={item ? dateOf(item.publishedAt) : todayIn(null)}
          hint="Patients see it from this day."
        />
        <Field
          name="tags"
          label="Tags"
          defaultValue={item?.tags.join(', ')}
          hint="With commas between. Keto-friendly gives a recipe its badge."
        />
      </div>
      {category === 'townhall' && (
        <div className="stack">
          <Field
            name="mediaUrl"
            label="Video"
            type="file"
            accept="video/*"
            hint={
              item?.mediaUrl
                ? 'It has one. A new one replaces it, and the old sound goes with it.'
                : 'H.264 MP4 suits both kinds of phone.'
            }
          />
          <Field
            name="audioUrl"
            label="Sound alone"
            type="file"
            accept="audio/*"
            hint={
              item?.audioUrl
                ? 'It has one. A new one replaces it.'
                : 'Optional. An MP3 makes “Audio only” use less data.'
            }
          />
          <Field name="durationSec" label="Length in minutes" type="number" min={1} defaultValue={minutes} />
        </div>
      )}
      <Blocks blocks={item?.bodyBlocks} />
    </FormDialog>
  );
}
