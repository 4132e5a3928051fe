import type { ReactElement } from 'react';
import { Text } from '../../components';
import type { RouteProps } from '../../navigation/types';
import Blocks from '../shared/content/Blocks';
import ContentPage from '../shared/content/ContentPage';
import GuidelineBadge from '../shared/content/GuidelineBadge';

const Recipe = ({ route }: RouteProps<'Recipe'>): ReactElement => (
  <ContentPage category="recipe" id={route.params.id}>
    {(recipe) => (
      <>
        <GuidelineBadge recipe={recipe} />
        {!!recipe.summary && <Text color="secondary">{recipe.summary}</Text>}
        <Blocks blocks={recipe.bodyBlocks} />
      </>
    )}
  </ContentPage>
);

export default Recipe;
