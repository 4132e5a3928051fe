import { dateOf, instantOf } from '@protocol/core/calendar';
import type { ContentItem } from '@protocol/core/records';
import type { ReactElement } from 'react';
import { formatDate, todayIn } from '../dates';
import RecordList from '../records/RecordList';
import ItemForm, { CATEGORIES } from './ItemForm';

const isWaiting = ({ publishedAt }: ContentItem): boolean =>
  instantOf(publishedAt) > Date.now() && dateOf(publishedAt) > todayIn(null);

const COLUMNS = {
  Title: ({ title, summary }: ContentItem): ReactElement => (
    <>
      <strong>{title}</strong>
      <small>{summary}</small>
    </>
  ),
  Kind: ({ category }: ContentItem): string => CATEGORIES[category],
  Tags: ({ tags }: ContentItem): string => tags.join(', '),
  Date: (item: ContentItem): ReactElement => {
    const date = formatDate(dateOf(item.publishedAt));
    return isWaiting(item) ? <span className="pill info">Appears on {date}</span> : <time>{date}</time>;
  },
};

export default function Library(): ReactElement {
  return (
    <RecordList<ContentItem>
      path="/content"
      title="Library"
      isPage
      addLabel="Write an item"
      empty="The library is empty. Write a guide, recipe or resource, or upload a town hall."
      removal="It goes from every patient's app, with its recordings."
      nameOf={({ title }) => title}
      compare={(a, b) => instantOf(b.publishedAt) - instantOf(a.publishedAt)}
      columns={COLUMNS}
      formOf={(item) => <ItemForm item={item} />}
    />
  );
}
