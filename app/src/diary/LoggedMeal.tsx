import type { CheckedMeal } from '@protocol/core/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow, Pill } from '../components';
import { MEAL_ICONS } from '../constants/symbols';
import { colors } from '../constants/theme';
import { formatLivedTime } from '../locales/format';
import { useAppNavigation } from '../navigation/useAppNavigation';
import MealResult from './MealResult';
import { mediaStyles } from './mediaStyles';
import UploadStatus from './UploadStatus';
import { useAttachment } from './useAttachment';

/** One meal with its guideline result. It opens the meal, where it can be edited or deleted. */
const LoggedMeal = ({ meal }: { meal: CheckedMeal }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photo = useAttachment('meals', meal.id);
  return (
    <View style={mediaStyles.stack}>
      <MenuRow
        icon={MEAL_ICONS[meal.type]}
        iconColor={colors.mint}
        label={`${t(`meals.types.${meal.type}`)} · ${formatLivedTime(meal.eatenAt)}`}
        detail={meal.description}
        under={
          <MealResult warnings={meal.warnings}>
            {photo && <Pill icon="camera-outline" label={t('media.photo.attached')} />}
          </MealResult>
        }
        onPress={() => navigation.navigate('MealLog', { id: meal.id })}
      />
      {photo?.state === 'failed' && <UploadStatus kind="photo" file={photo} />}
    </View>
  );
};

export default LoggedMeal;
