import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './routes';

export const useAppNavigation = useNavigation<AppNavigation>;
