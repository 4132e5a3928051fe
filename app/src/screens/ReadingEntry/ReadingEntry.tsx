import type { ReactElement } from 'react';
import type { RouteProps } from '../../navigation/types';
import ReadingForm from './ReadingForm';
import RecentReadings from './RecentReadings';

const ReadingEntry = ({ route: { params } }: RouteProps<'ReadingEntry'>): ReactElement => (
  <ReadingForm initialType={params.type} initialDate={params.date}>
    <RecentReadings firstType={params.type} />
  </ReadingForm>
);

export default ReadingEntry;
