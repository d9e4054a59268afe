import { useNavigationState, useRoute } from '@react-navigation/native';
import { isSheet } from '../navigation/sheetRoutes';

/** Whether another screen of the stack hides this one completely. */
export function useIsCovered(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const index = routes.findIndex(route => route.key === key);
    return index >= 0 && !routes.slice(index + 1).every(isSheet);
  });
}
