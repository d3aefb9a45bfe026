import { useRead } from '../../../hooks/useRead';
import { indexGuide } from '../../../utils/routeGuide';

export const useRouteGuide = (code) => useRead('getRouteGuide', { code }, { select: indexGuide });
