import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootParams } from './types';

/** Reaches any page or form by name, from any screen. */
export const useAppNavigation = (): StackNavigationProp<RootParams> => useNavigation<StackNavigationProp<RootParams>>();
