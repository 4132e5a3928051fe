import { CONTENT_CATEGORIES, type ContentItem } from '@protocol/core/records';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, View } from 'react-native';
import GuidelineBadge from '../../clinic/GuidelineBadge';
import NotFetched from '../../clinic/NotFetched';
import NothingPublished from '../../clinic/NothingPublished';
import {
  Button,
  EmptyState,
  ListScreen,
  Loading,
  MenuRow,
  TextField,
  TextTabs,
  useHasLargeText,
} from '../../components';
import { CONTENT_ICONS } from '../../constants/symbols';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLibrary } from './useLibrary';
import { useSearch } from './useSearch';

type Category = ContentItem['category'];

const PAGES = { guide: 'Guide', recipe: 'Recipe', resource: 'Resource', townhall: 'TownHall' } as const;

/** On a lower screen, a search field and sections that stay would leave no room for the list. */
const HEIGHT_TO_PIN = 640;

const Learn = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { whole: library, front } = useLibrary();
  const [category, setCategory] = useState<Category>('guide');
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '' && library?.length !== 0;
  const [isFocused, setIsFocused] = useState(false);
  const matches = useSearch(library, query, isFocused);
  const listed = isSearching ? matches : (library ?? front);
  const shown = useMemo(() => listed?.filter((item) => item.category === category) ?? [], [listed, category]);
  const elsewhere = CONTENT_CATEGORIES.map((section) => ({
    section,
    count: isSearching && section !== category ? (matches?.filter((item) => item.category === section).length ?? 0) : 0,
  })).filter(({ count }) => count > 0);

  const isPinned = !useHasLargeText() && Dimensions.get('screen').height >= HEIGHT_TO_PIN;
  const list = useRef<FlashListRef<ContentItem>>(null);
  useEffect(() => {
    if (isPinned) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [category, query, isPinned]);

  const controls = (
    <>
      <TextField
        label={t('learn.search')}
        icon="magnify"
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <TextTabs
        label={t('learn.sections')}
        options={CONTENT_CATEGORIES.map((value) => ({ value, label: t(`learn.categories.${value}`) }))}
        value={category}
        onChange={setCategory}
      />
    </>
  );
  const nothing = isSearching ? (
    <EmptyState
      icon="magnify"
      message={t('learn.noMatch')}
      hint={t(elsewhere.length > 0 ? 'learn.tryElsewhere' : 'learn.noMatchHint')}
    />
  ) : (
    <NothingPublished icon={CONTENT_ICONS[category]} message={t('learn.empty')} />
  );
  const pointers = elsewhere.length > 0 && (
    <View>
      {elsewhere.map(({ section, count }) => (
        <Button
          key={section}
          variant="link"
          icon={CONTENT_ICONS[section]}
          label={t('learn.matchesIn', { count, section: t(`learn.categories.${section}`) })}
          onPress={() => setCategory(section)}
        />
      ))}
    </View>
  );
  return (
    <ListScreen
      title={t('learn.title')}
      listRef={list}
      pinned={isPinned && controls}
      data={shown}
      ListEmptyComponent={listed === null ? <NotFetched onRetry={() => setQuery('')} /> : library && listed && nothing}
      ListFooterComponent={!library || listed === undefined ? <Loading /> : null}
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
      {isPinned ? (
        pointers
      ) : (
        <>
          {controls}
          {pointers}
        </>
      )}
    </ListScreen>
  );
};

export default Learn;
