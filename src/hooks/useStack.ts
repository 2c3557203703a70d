import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes, TabRoutes } from '../navigation/routes';

/** From a tab, too: what the tabs cannot handle goes up to the stack. */
export const useStack = () => useNavigation<NativeStackNavigationProp<Routes & TabRoutes>>();
