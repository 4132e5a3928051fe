import { searchContent } from '@protocol/core/library';
import { CONTENT_CATEGORIES, type ContentItem } from '@protocol/core/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListScreen, Loading, MenuRow, TextField, TextTabs, type IconName } from '../../components';
import { useLibrary } from '../../hooks/useClinicRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import NothingPublished from '../shared/NothingPublished';

type Category = ContentItem['category'];

const ICONS: Record<Category, IconName> = {
  guide: 'book-open-outline',
  recipe: 'silverware-fork-knife',
  resource: 'leaf',
  townhall: 'play-circle-outline',
};

const Learn = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const library = useLibrary();
  const [category, setCategory] = useState<Category>('guide');
  const [query, setQuery] = useState('');
  const inCategory = useMemo(() => library?.filter((item) => item.category === category), [library, category]);
  const found = useMemo(() => searchContent(inCategory ?? [], query), [inCategory, query]);
  return (
    <ListScreen
      title={t('learn.title')}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, title, summary } }) => (
        <MenuRow
          icon={ICONS[category]}
          label={title}
          detail={summary || undefined}
          onPress={() => navigation.navigate('Article', { id })}
        />
      )}
    >
      <TextField
        label={t('learn.search')}
        icon="magnify"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <TextTabs
        label={t('learn.sections')}
        options={CONTENT_CATEGORIES.map((value) => ({ value, label: t(`learn.categories.${value}`) }))}
        value={category}
        onChange={setCategory}
      />
      {!inCategory && <Loading />}
      {inCategory?.length === 0 && <NothingPublished icon={ICONS[category]} message={t('learn.empty')} />}
      {!!inCategory?.length && found.length === 0 && (
        <EmptyState icon="magnify" message={t('learn.noMatch')} hint={t('learn.noMatchHint')} />
      )}
    </ListScreen>
  );
};

export default Learn;
