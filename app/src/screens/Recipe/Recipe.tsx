import type { ReactElement } from 'react';
import Blocks from '../../clinic/Blocks';
import ContentPage from '../../clinic/ContentPage';
import GuidelineBadge from '../../clinic/GuidelineBadge';
import { Text } from '../../components';
import type { RouteProps } from '../../navigation/types';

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
