const ReadingsCard = (): null => null;

export default ReadingsCard;
