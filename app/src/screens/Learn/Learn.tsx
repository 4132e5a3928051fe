import { searchContent } from '@protocol/core/library';
import { CONTENT_CATEGORIES, type ContentItem } from '@protocol/core/records';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GuidelineBadge from '../../clinic/GuidelineBadge';
import NothingPublished from '../../clinic/NothingPublished';
import { ListScreen, Loading, MenuRow, TextField, TextTabs } from '../../components';
import { CONTENT_ICONS } from '../../constants/symbols';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import NoMatch from './NoMatch';
import { useLibrary } from './useLibrary';

type Category = ContentItem['category'];

const PAGES = { guide: 'Guide', recipe: 'Recipe', resource: 'Resource', townhall: 'TownHall' } as const;

const Learn = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { whole: library, front } = useLibrary();
  const [category, setCategory] = useState<Category>('guide');
  const [query, setQuery] = useState('');
  const listed = library ?? (query.trim() ? undefined : front);
  const inCategory = useMemo(() => listed?.filter((item) => item.category === category), [listed, category]);
  const found = useMemo(() => searchContent(inCategory ?? [], query), [inCategory, query]);
  return (
    <ListScreen
      title={t('learn.title')}
      data={found}
      ListFooterComponent={library ? null : <Loading />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <MenuRow
          icon={CONTENT_ICONS[item.category]}
          label={item.title}
          detail={item.summary}
          under={item.category === 'recipe' && <GuidelineBadge recipe={item} />}
          onPress={() => navigation.navigate(PAGES[item.category], { id: item.id })}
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
      {library &&
        found.length === 0 &&
        (query.trim() && library.length > 0 ? (
          <NoMatch library={library} query={query} onShow={setCategory} />
        ) : (
          <NothingPublished icon={CONTENT_ICONS[category]} message={t('learn.empty')} />
        ))}
    </ListScreen>
  );
};

export default Learn;
