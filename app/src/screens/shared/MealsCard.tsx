import type { LocalDate } from '@protocol/core/calendar';

const MealsCard = (_props: { date: LocalDate }): null => null;

export default MealsCard;
